import { createAnalyticsService } from '../../services/analytics'
import { createRange } from '../../utils/arrays'
import { createMemoryFiles } from '../fakes/memoryFiles'
import { fetchOverHttp, startStatisticsServer } from '../support/statisticsServer'

let server
let files

beforeEach(async () => {
  server = await startStatisticsServer()
  files = createMemoryFiles()
})
afterEach(() => server.stop())

function launchService(options) {
  return createAnalyticsService({
    endpointUrl: server.url,
    fetch: fetchOverHttp,
    files,
    platform: 'ios',
    appVersion: '1.0.0',
    ...options,
  })
}

/** The names of the events that a new launch sends to a working endpoint. */
async function listNamesSentAtNextLaunch() {
  await server.stop()
  server = await startStatisticsServer()
  await launchService().flush()
  return server.listEvents().map((event) => event.name)
}

test('posts the queued events as one JSON batch with no identifier', async () => {
  const analytics = launchService()
  analytics.track('app_opened')
  analytics.track('screen_viewed', { screen: 'Sites' })
  await analytics.flush()

  expect(server.requests).toHaveLength(1)
  expect(server.requests[0].headers['content-type']).toBe('application/json')
  expect(JSON.parse(server.requests[0].body)).toEqual({
    events: [
      { name: 'app_opened', props: {}, platform: 'ios', appVersion: '1.0.0' },
      { name: 'screen_viewed', props: { screen: 'Sites' }, platform: 'ios', appVersion: '1.0.0' },
    ],
  })
})

test('sends an accepted event only once', async () => {
  const analytics = launchService()
  analytics.track('app_opened')
  await Promise.all([analytics.flush(), analytics.flush()])

  expect(server.requests).toHaveLength(1)
  expect(await listNamesSentAtNextLaunch()).toEqual([])
})

test.each([
  ['slow', () => (server.statusCode = null)],
  ['refusing', () => (server.statusCode = 403)],
  ['failing', () => (server.statusCode = 500)],
  ['absent', () => server.stop()],
])('retries at the next launch when the endpoint is %s', async (_name, breakEndpoint) => {
  await breakEndpoint()
  const analytics = launchService({ timeoutMs: 200 })
  analytics.track('app_opened')
  await analytics.flush()

  expect(await listNamesSentAtNextLaunch()).toEqual(['app_opened'])
})

test('keeps the newest 200 events', async () => {
  const analytics = launchService()
  const names = createRange(205).map((index) => `event_${index}`)
  await Promise.all(names.map((name) => analytics.track(name)))

  expect(await listNamesSentAtNextLaunch()).toEqual(names.slice(5))
})

test('keeps an event that is tracked while a request is in flight', async () => {
  const analytics = launchService()
  analytics.track('first')
  const tracking = server.waitForRequest().then(() => analytics.track('second'))
  await Promise.all([analytics.flush(), tracking])

  expect(await listNamesSentAtNextLaunch()).toEqual(['second'])
})

test('clear aborts the request in flight and does not queue its events again', async () => {
  server.statusCode = null
  const analytics = launchService({ timeoutMs: 1_000_000 })
  analytics.track('app_opened')
  const flushing = analytics.flush()
  await server.waitForRequest()
  await analytics.clear()
  await flushing

  expect(files.listAllFiles()).toEqual([])
})

test('clear stops a flush that has not sent its request yet', async () => {
  const analytics = launchService()
  analytics.track('app_opened')
  await Promise.all([analytics.flush(), analytics.clear()])

  expect(server.requests).toEqual([])
})

test('queues nothing without an endpoint', async () => {
  await launchService({ endpointUrl: undefined }).track('app_opened')

  expect(files.listAllFiles()).toEqual([])
})

test('still sends events when the disk is full', async () => {
  files.setDiskFull(true)
  const analytics = launchService()
  await analytics.track('app_opened')
  await analytics.flush()

  expect(server.listEvents()).toHaveLength(1)
})
