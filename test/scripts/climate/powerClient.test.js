import { setTimeout as sleep } from 'node:timers/promises'
import { startMockPowerServer } from '../../../scripts/climate/mock/mockPowerServer'
import { createPowerClient } from '../../../scripts/climate/power/powerClient'
import { parseRegionResponse, POWER_PARAMETERS } from '../../../scripts/climate/power/powerResponse'

const [GHI_PARAMETER] = POWER_PARAMETERS
const ARCTIC_REGION = { south: 80, north: 90, west: 0, east: 10 }
const SERVED_VALUE = 9

let server

function createClient(requestIntervalMs) {
  return createPowerClient({
    baseUrl: server.baseUrl,
    requestIntervalMs,
    retryDelayMs: 1,
    onRetry: jest.fn(),
  })
}

function fetchBody() {
  return createClient(0).fetchRegion(GHI_PARAMETER.name, ARCTIC_REGION)
}

beforeEach(async () => {
  server = await startMockPowerServer({ getMonthlyValues: () => new Array(12).fill(SERVED_VALUE) })
})

afterEach(() => server.close())

test('a request waits for the request interval', async () => {
  const client = createClient(1000)
  const intervalTimer = sleep(900, 'interval')
  await client.fetchRegion(GHI_PARAMETER.name, ARCTIC_REGION)

  const secondRequest = client.fetchRegion(GHI_PARAMETER.name, ARCTIC_REGION)

  expect(await Promise.race([intervalTimer, secondRequest])).toBe('interval')
  expect(await secondRequest).toHaveProperty('features')
})

test('MJ/m²/day is converted to kWh/m²/day', async () => {
  const body = await fetchBody()
  body.parameters[GHI_PARAMETER.name].units = 'MJ/m^2/day'

  expect(parseRegionResponse(body, GHI_PARAMETER, ARCTIC_REGION).cells[0][0]).toBeCloseTo(2.5)
})

test('a fill value during polar night is zero irradiation', async () => {
  const body = await fetchBody()
  body.features[0].properties.parameter[GHI_PARAMETER.name].DEC = -999

  const [monthlyGhi] = parseRegionResponse(body, GHI_PARAMETER, ARCTIC_REGION).cells

  expect(monthlyGhi.slice(10)).toEqual([SERVED_VALUE, 0])
})

test('the period is read from header.range when start and end are absent', async () => {
  const body = await fetchBody()
  body.header = {
    sources: ['POWER'],
    fill_value: -999,
    range: '30-year Climatologies (January 1991 - December 2020)',
  }

  expect(parseRegionResponse(body, GHI_PARAMETER, ARCTIC_REGION).period).toBe('1991–2020')
})

test('a response without a period is rejected', async () => {
  const body = await fetchBody()
  delete body.header.start

  expect(() => parseRegionResponse(body, GHI_PARAMETER, ARCTIC_REGION)).toThrow('no period')
})
