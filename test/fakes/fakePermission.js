/** A permission whose dialog the user answers with `answer`. A blocked one shows no dialog. */
export function createFakePermission() {
  let status = 'granted'
  let answer = 'granted'
  let requestCount = 0
  return {
    getPermission: async () => status,
    async requestPermission() {
      requestCount += 1
      if (status === 'undetermined' || status === 'denied') status = answer
      return status
    },
    setPermission(nextStatus, nextAnswer = nextStatus === 'denied' ? 'denied' : 'granted') {
      status = nextStatus
      answer = nextAnswer
    },
    getRequestCount: () => requestCount,
  }
}
