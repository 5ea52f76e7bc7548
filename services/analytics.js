import { createStatisticsQueue } from '../store/statisticsQueue'
import { createTaskQueue } from '../store/taskQueue'

const REQUEST_TIMEOUT_MS = 10_000

/**
 * Queues events in `files` and posts them as one JSON batch per flush(). No method rejects, and
 * without an `endpointUrl` nothing is queued. Consent and the allow-list are in store/statistics.js.
 */
export function createAnalyticsService({
  endpointUrl,
  fetch,
  files,
  platform,
  appVersion,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const queue = createStatisticsQueue(files)
  const enqueueFlush = createTaskQueue()
  let activeRequest = null

  async function sendBatch() {
    const request = new AbortController()
    activeRequest = request
    const events = await queue.readEvents()
    if (events.length === 0 || request.signal.aborted) return

    const timer = setTimeout(() => request.abort(), timeoutMs)
    try {
      const response = await fetch(endpointUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        credentials: 'omit',
        body: JSON.stringify({ events }),
        signal: request.signal,
      })
      if (response.ok) await queue.removeEvents(events)
    } catch {
      // The batch stays in the queue for the next flush.
    } finally {
      clearTimeout(timer)
    }
  }

  return {
    async track(name, props = {}) {
      if (endpointUrl) await queue.addEvent({ name, props, platform, appVersion })
    },

    async flush() {
      if (endpointUrl) await enqueueFlush(sendBatch)
    },

    async clear() {
      activeRequest?.abort()
      await queue.clear()
    },
  }
}
