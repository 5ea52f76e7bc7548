export function createFakeClock(now = '2027-02-20T10:30:00Z') {
  let nowMs = new Date(now).getTime()
  return {
    getNow: () => new Date(nowMs),
    setNow(date) {
      nowMs = new Date(date).getTime()
    },
    advanceTime(durationMs) {
      nowMs += durationMs
    },
  }
}
