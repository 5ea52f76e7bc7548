/** The statistics stand-in: events stay in `events` and nothing is sent. */
export function createMemoryAnalytics() {
  const events = []
  return {
    events,
    track(name, props) {
      events.push({ name, props })
    },
    async flush() {},
    async clear() {
      events.length = 0
    },
  }
}
