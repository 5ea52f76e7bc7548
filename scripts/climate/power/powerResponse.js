import * as v from 'valibot'
import { sumValues } from '../../../utils/arrays'
import { LAYER_CODECS } from '../../../utils/climate/gridFormat'
import { isPolarNight } from '../clearSky'
import { listCellCenters } from './regions'

export const MONTH_KEYS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ')
const IRRADIATION_UNIT_FACTORS = { 'kW-hr/m^2/day': 1, 'MJ/m^2/day': 1 / 3.6 }

/** `unitFactors` maps each accepted unit to the factor that converts it to the asset's unit. */
export const POWER_PARAMETERS = [
  { name: 'ALLSKY_SFC_SW_DWN', layerName: 'ghi', unitFactors: IRRADIATION_UNIT_FACTORS },
  { name: 'CLRSKY_SFC_SW_DWN', layerName: 'clearSkyGhi', unitFactors: IRRADIATION_UNIT_FACTORS },
  { name: 'T2M', layerName: 'tempC', unitFactors: { C: 1 } },
]

function createResponseSchema(parameterName) {
  const monthsSchema = v.object(v.entriesFromList(MONTH_KEYS, v.number()))
  return v.object({
    header: v.object({
      sources: v.array(v.string()),
      fill_value: v.number(),
      start: v.optional(v.string()),
      end: v.optional(v.string()),
      range: v.optional(v.string()),
    }),
    parameters: v.object({ [parameterName]: v.object({ units: v.string() }) }),
    features: v.array(
      v.object({
        geometry: v.object({ coordinates: v.tuple([v.number(), v.number()]) }),
        properties: v.object({ parameter: v.object({ [parameterName]: monthsSchema }) }),
      }),
    ),
  })
}

/** The header gives the period as YYYYMMDD dates, or as a sentence that ends with both years. */
function getPeriod({ start, end, range }) {
  const years = start && end ? [start.slice(0, 4), end.slice(0, 4)] : range?.match(/\d{4}/g)
  if (years?.length !== 2) throw new Error('header states no period in start, end or range')
  return years.join('–')
}

/** A fill value is an error, except for irradiation during polar night, which is zero. */
function readPoint(feature, { name, layerName }, { unitFactor, fillValue }) {
  const [lon, lat] = feature.geometry.coordinates
  const { min, max } = LAYER_CODECS[layerName]
  const values = MONTH_KEYS.map((monthKey, monthIndex) => {
    const rawValue = feature.properties.parameter[name][monthKey]
    const value = rawValue * unitFactor
    if (rawValue !== fillValue && value >= min && value <= max) return value
    const position = `at lat ${lat}, lon ${lon}, ${monthKey}`
    if (rawValue !== fillValue)
      throw new Error(`value ${value} ${position} is outside ${min} to ${max}`)
    if (layerName !== 'tempC' && isPolarNight(lat, monthIndex)) return 0
    throw new Error(`fill value ${fillValue} ${position}`)
  })
  return { lat, lon, values }
}

/** A solar cell has one point, its centre. The finer temperature grid has several. */
function averageCellPoints(points, { lat, lon }) {
  const cellPoints = points.filter(
    (point) => Math.abs(point.lat - lat) <= 0.5 && Math.abs(point.lon - lon) <= 0.5,
  )
  if (cellPoints.length === 0) throw new Error(`no data for the cell at lat ${lat}, lon ${lon}`)
  return MONTH_KEYS.map(
    (_monthKey, monthIndex) =>
      sumValues(cellPoints.map(({ values }) => values[monthIndex])) / cellPoints.length,
  )
}

/**
 * Validates a regional response and returns { period, sources, cells }. `cells` holds 12 values in
 * the asset's unit for each entry of `listCellCenters(region)`.
 */
export function parseRegionResponse(body, parameter, region) {
  const { success, output, issues } = v.safeParse(createResponseSchema(parameter.name), body, {
    abortEarly: true,
  })
  if (!success) throw new Error(`invalid field ${v.getDotPath(issues[0])}: ${issues[0].message}`)

  const { header, parameters, features } = output
  const { units } = parameters[parameter.name]
  const unitFactor = parameter.unitFactors[units]
  if (!unitFactor) {
    const expectedUnits = Object.keys(parameter.unitFactors).join(' or ')
    throw new Error(`unknown unit "${units}", expected ${expectedUnits}`)
  }
  const points = features.map((feature) =>
    readPoint(feature, parameter, { unitFactor, fillValue: header.fill_value }),
  )
  return {
    period: getPeriod(header),
    sources: header.sources,
    cells: listCellCenters(region).map((center) => averageCellPoints(points, center)),
  }
}
