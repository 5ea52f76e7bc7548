import * as v from 'valibot'

import { readDocument, removeDocument, writeDocument } from './storage/documentFile'
import { createTaskQueue } from './taskQueue'

const QUEUE_PATH = 'statistics.json'
const MAX_EVENT_COUNT = 200
const queueSchema = v.object({ events: v.array(v.looseObject({ name: v.string() })) })

/** The stored events that await upload, oldest first. No method rejects. */
export function createStatisticsQueue(files) {
  const enqueue = createTaskQueue()
  let events = null

  async function loadEvents() {
    events ??= (await readDocument(files, QUEUE_PATH, queueSchema))?.events ?? []
    return events
  }

  function updateEvents(getNextEvents) {
    return enqueue(async () => {
      events = getNextEvents(await loadEvents())
      try {
        if (events.length > 0) await writeDocument(files, QUEUE_PATH, { events })
        else await removeDocument(files, QUEUE_PATH)
      } catch {
        // The events stay in memory, and the next update writes them again.
      }
    })
  }

  return {
    readEvents: () => enqueue(loadEvents),
    addEvent: (event) => updateEvents((queued) => [...queued, event].slice(-MAX_EVENT_COUNT)),
    removeEvents: (sentEvents) =>
      updateEvents((queued) => queued.filter((event) => !sentEvents.includes(event))),
    clear: () => updateEvents(() => []),
  }
}
