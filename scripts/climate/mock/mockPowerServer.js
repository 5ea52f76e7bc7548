// A loopback stand-in for NASA POWER's regional climatology, shaped after recorded responses.

import { once } from 'node:events'
import http from 'node:http'
import { createRange } from '../../../utils/arrays'
import { MONTH_KEYS } from '../power/powerResponse'

const SOLAR_GRID = {
  latStep: 1,
  lonStep: 1,
  offset: 0.5,
  units: 'kW-hr/m^2/day',
  source: 'SYN1DEG',
}
const PARAMETER_GRIDS = {
  ALLSKY_SFC_SW_DWN: SOLAR_GRID,
  CLRSKY_SFC_SW_DWN: SOLAR_GRID,
  T2M: { latStep: 0.5, lonStep: 0.625, offset: 0, units: 'C', source: 'MERRA2' },
}

function listGridCoordinates([min, max], step, offset) {
  const first = Math.ceil((min - offset) / step) * step + offset
  return createRange(Math.floor((max - first) / step) + 1).map((index) => first + index * step)
}

function readRange(query, axisName, limit) {
  const [min, max] = ['min', 'max'].map((bound) => parseFloat(query.get(`${axisName}-${bound}`)))
  return min >= -limit && max <= limit && max - min >= 2 && max - min <= 10 ? [min, max] : null
}

/** Returns null for a request that the documented API rejects. */
function createBody({ pathname, searchParams: query }, getMonthlyValues) {
  const name = query.get('parameters')
  const grid = PARAMETER_GRIDS[name]
  const latRange = readRange(query, 'latitude', 90)
  const lonRange = readRange(query, 'longitude', 180)
  const isKnownEndpoint =
    pathname === '/api/temporal/climatology/regional' &&
    query.get('community') === 'RE' &&
    query.get('format') === 'JSON'
  if (!isKnownEndpoint || !grid || !latRange || !lonRange) return null

  const features = listGridCoordinates(latRange, grid.latStep, grid.offset).flatMap((lat) =>
    listGridCoordinates(lonRange, grid.lonStep, grid.offset).map((lon) => {
      const values = getMonthlyValues(name, { lat, lon })
      const months = Object.fromEntries(MONTH_KEYS.map((key, index) => [key, values[index]]))
      return {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lon, lat, 0] },
        properties: { parameter: { [name]: months } },
      }
    }),
  )
  return {
    type: 'FeatureCollection',
    features,
    header: {
      sources: [grid.source, 'POWER'],
      fill_value: -999,
      start: '20010101',
      end: '20251231',
    },
    messages: [],
    parameters: { [name]: { units: grid.units } },
  }
}

export function sendJson(response, body, status = 200) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body))
}

/**
 * `getMonthlyValues(parameterName, { lat, lon })` supplies the data. `respond` receives each valid
 * request as { response, body, requestIndex } and can answer it with a fault.
 */
export async function startMockPowerServer({
  getMonthlyValues,
  respond = ({ response, body }) => sendJson(response, body),
}) {
  const requestUrls = []
  const server = http.createServer((request, response) => {
    const requestIndex = requestUrls.push(request.url) - 1
    const body = createBody(new URL(request.url, 'http://127.0.0.1'), getMonthlyValues)
    if (body) respond({ response, body, requestIndex })
    else sendJson(response, { messages: [`Invalid request ${request.url}`] }, 422)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    requestUrls,
    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}
