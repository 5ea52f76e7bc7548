import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { sendJson, startMockPowerServer } from '../../../scripts/climate/mock/mockPowerServer'
import { runImporter } from '../../../scripts/climate/mock/runImporter'
import { createRange } from '../../../utils/arrays'
import { interpolateClimate } from '../../../utils/climate/interpolation'

const PREVIOUS_ASSET_TEXT = '{"previous":true}'
const REGION_COUNT = 1944
const GHI = 'ALLSKY_SFC_SW_DWN'

function getMonthlyValues(parameterName, { lat, lon }) {
  return createRange(12).map((monthIndex) => {
    if (parameterName === 'T2M') return 30 - Math.abs(lat) + monthIndex
    return (parameterName === GHI ? 4 : 7) + lat / 64 + lon / 128 + monthIndex / 8
  })
}

let server
let outputPath

/** Answers request n with `faults[n]`, and with `respondByDefault` where there is none. */
async function startServer(faults, respondByDefault = sendJson) {
  server = await startMockPowerServer({
    getMonthlyValues,
    respond: ({ response, body, requestIndex }) =>
      (faults[requestIndex] ?? respondByDefault)(response, body),
  })
}

function createStatusFault(status, headers = {}) {
  return (response) => response.writeHead(status, headers).end()
}

function createBodyFault(editBody) {
  return (response, body) => {
    editBody(body)
    sendJson(response, body)
  }
}

function rejectRequest(response) {
  sendJson(response, { messages: 'Region is too large' }, 422)
}

function getFirstMonths(body) {
  return body.features[0].properties.parameter[GHI]
}

function readOutput() {
  return fs.readFileSync(outputPath, 'utf8')
}

beforeEach(() => {
  outputPath = path.join(fs.mkdtempSync(path.join(os.tmpdir(), 'sunsill-import-')), 'grid.json')
  fs.writeFileSync(outputPath, PREVIOUS_ASSET_TEXT)
})

afterEach(() => {
  server.close()
  fs.rmSync(path.dirname(outputPath), { recursive: true })
})

test('an interrupted import keeps the old asset, then resumes and writes the whole grid', async () => {
  const interruption = new AbortController()
  await startServer({ 40: () => interruption.abort() })

  await runImporter(server, outputPath, { signal: interruption.signal })
  expect(readOutput()).toBe(PREVIOUS_ASSET_TEXT)
  const { isSuccess, output } = await runImporter(server, outputPath)

  expect(isSuccess).toBe(true)
  expect(server.requestUrls).toHaveLength(REGION_COUNT + 1)
  expect(output).toMatch(/^41 of 1944 regions, about \d+ min left/)
  const asset = JSON.parse(readOutput())
  expect(asset.provenance).toMatchObject({
    kind: 'satellite',
    source: 'NASA POWER SYN1DEG',
    period: '2001–2025',
  })
  for (const location of [
    { lat: -89.5, lon: -179.5 },
    { lat: 19.5, lon: 72.5 },
    { lat: 89.5, lon: 179.5 },
  ]) {
    const july = interpolateClimate(asset, location)[6]
    const getExpected = (parameterName) => getMonthlyValues(parameterName, location)[6]
    expect(Math.abs(july.ghi / getExpected(GHI) - 1)).toBeLessThan(0.01)
    expect(Math.abs(july.clearSkyGhi / getExpected('CLRSKY_SFC_SW_DWN') - 1)).toBeLessThan(0.01)
    expect(july.tempC).toBe(getExpected('T2M'))
  }
})

test.each([
  ['status 408', createStatusFault(408), 'HTTP 408'],
  ['status 429', createStatusFault(429), 'HTTP 429'],
  ['status 500', createStatusFault(500), 'HTTP 500'],
  ['an HTML body', (response) => response.end('<html>Maintenance</html>'), 'not complete JSON'],
  [
    'a truncated body',
    (response, body) => response.end(JSON.stringify(body).slice(0, 999)),
    'not complete JSON',
  ],
  [
    'a connection reset',
    (response) => response.write('{"features":[', () => response.destroy()),
    'network error',
  ],
])('%s is retried, and the import continues with the next region', async (_name, fault, cause) => {
  await startServer({ 0: fault, 2: rejectRequest })

  const { output } = await runImporter(server, outputPath)

  expect(output).toMatch(new RegExp(`^Retrying in 1 ms: .*${cause}`))
  expect(server.requestUrls[1]).toBe(server.requestUrls[0])
  expect(server.requestUrls[2]).toContain('longitude-min=-170')
})

test('Retry-After sets the delay of a retry', async () => {
  await startServer([createStatusFault(429, { 'retry-after': '1' })], rejectRequest)

  const { output } = await runImporter(server, outputPath)

  expect(output).toContain('Retrying in 1000 ms: HTTP 429')
})

test('a persistent server error doubles the delay and fails after 8 attempts', async () => {
  await startServer([], createStatusFault(503))

  const { isSuccess, output } = await runImporter(server, outputPath)

  expect(isSuccess).toBe(false)
  expect(output.match(/(?<=Retrying in )\d+/g).map(Number)).toEqual([1, 2, 4, 8, 16, 32, 64])
  expect(output).toContain('HTTP 503 (8 attempts)')
  expect(readOutput()).toBe(PREVIOUS_ASSET_TEXT)
})

test.each([
  ['status 422', rejectRequest, 'HTTP 422 Region is too large'],
  [
    'status 422 with a list of messages',
    (response) => sendJson(response, { messages: ['First.', 'Second.'] }, 422),
    'HTTP 422 First. Second.',
  ],
  [
    'a fill value',
    createBodyFault((body) => (getFirstMonths(body).JAN = -999)),
    'fill value -999 at lat -89.5, lon -179.5, JAN',
  ],
  [
    'an impossible value',
    createBodyFault((body) => (getFirstMonths(body).JAN = 250)),
    'value 250 at lat -89.5, lon -179.5, JAN is outside 0 to 13.5',
  ],
  [
    'an unknown unit',
    createBodyFault((body) => (body.parameters[GHI].units = 'W/m^2')),
    'unknown unit "W/m^2"',
  ],
  [
    'a missing cell',
    createBodyFault((body) => body.features.pop()),
    'no data for the cell at lat -80.5, lon -170.5',
  ],
  [
    'a missing month',
    createBodyFault((body) => delete getFirstMonths(body).MAY),
    `invalid field features.0.properties.parameter.${GHI}.MAY`,
  ],
])('%s stops the import, names the cause and keeps the old asset', async (_name, fault, cause) => {
  await startServer([fault])

  const { isSuccess, output } = await runImporter(server, outputPath)

  expect(isSuccess).toBe(false)
  expect(output).toContain(`${GHI}, lat -90 to -80, lon -180 to -170: ${cause}`)
  expect(server.requestUrls).toHaveLength(1)
  expect(readOutput()).toBe(PREVIOUS_ASSET_TEXT)
})

test('the next run requests a rejected region again', async () => {
  await startServer([sendJson, createBodyFault((body) => body.features.pop())], rejectRequest)

  await runImporter(server, outputPath)
  await runImporter(server, outputPath)

  expect(server.requestUrls.slice(1)).toEqual([server.requestUrls[1], server.requestUrls[1]])
})

test('regions from different periods are not combined', async () => {
  await startServer([createBodyFault((body) => (body.header.end = '20241231'))])

  const { output } = await runImporter(server, outputPath)

  expect(output).toContain(`${GHI} mixes the periods 2001–2024 and 2001–2025`)
  expect(readOutput()).toBe(PREVIOUS_ASSET_TEXT)
})

test('an invalid option is reported before any request', async () => {
  await startServer([])

  const { output } = await runImporter(server, outputPath, {
    extraArguments: ['--retry-delay-ms', 'soon'],
  })

  expect(output).toContain('--retry-delay-ms must be a non-negative integer, got "soon"')
  expect(server.requestUrls).toEqual([])
})
