// Compares positions, light events and camera poses with a directory of reference values.

import { getAzimuthDifference } from '../../utils/angles'
import { findLightEvents } from '../../utils/astronomy/lightEvents'
import { getDayBounds } from '../../utils/astronomy/localTime'
import { getMoonPhase } from '../../utils/astronomy/moonPhase'
import { getMoonPosition, getSunPosition } from '../../utils/astronomy/positions'
import { sumValues } from '../../utils/arrays'
import { getCameraPose } from '../../utils/orientation/cameraPose'
import { getSeparationDeg } from '../../utils/orientation/rotation'
import { getMean, getReferenceDirectory, printHeading, printRow, readJsonFile } from './reporting'

const EVENT_TYPE_BY_FIELD = {
  minus6Rising: 'civilDawn',
  minus4Rising: 'morningGoldenHourStart',
  sunrise: 'sunrise',
  plus6Rising: 'morningGoldenHourEnd',
  solarNoon: 'solarNoon',
  plus6Setting: 'eveningGoldenHourStart',
  sunset: 'sunset',
  minus4Setting: 'eveningGoldenHourEnd',
  minus6Setting: 'civilDusk',
  moonrise: 'moonrise',
  moonset: 'moonset',
}
const DEVICE_TIME_ZONES = [
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
]

function getLocation(row) {
  return { lat: row.latitude, lon: row.longitude }
}

function findRowEvents(row) {
  return findLightEvents({ ...getLocation(row), timeZone: row.timeZone, localDate: row.localDate })
}

function evaluatePositions(title, rows, getPosition, maxErrorDeg) {
  const errorsDeg = rows.map((row) =>
    getSeparationDeg(getPosition(new Date(row.utc), getLocation(row)), {
      azimuthDeg: row.azimuth,
      elevationDeg: row.geometricElevation,
    }),
  )
  printHeading(`${title} (${rows.length} rows)`)
  printRow('Mean angular error', getMean(errorsDeg), { unit: '°' })
  printRow('Largest angular error', Math.max(...errorsDeg), { unit: '°', max: maxErrorDeg })
}

function evaluateMoonPhases(rows) {
  const errorsPct = rows.map((row) => {
    const { illuminatedFraction } = getMoonPhase(new Date(row.utc), getLocation(row))
    return 100 * Math.abs(illuminatedFraction - row.illuminatedFraction)
  })
  printRow('Largest error of the illuminated fraction', Math.max(...errorsPct), { unit: '%' })
}

function compareEvents(row) {
  const events = findRowEvents(row)
  return Object.entries(EVENT_TYPE_BY_FIELD).map(([field, type]) => {
    const dates = events.filter((event) => event.type === type).map((event) => event.date)
    const surplusCount = dates.length - row[field].length
    const errorsSeconds =
      surplusCount === 0
        ? dates.map((date, index) => Math.abs(date - new Date(row[field][index])) / 1000)
        : []
    return { surplusCount, errorsSeconds }
  })
}

function hasExpectedBounds(row) {
  const { start, end } = getDayBounds(row.localDate, row.timeZone)
  return (
    start.getTime() === Date.parse(row.dayStartUtc) && end.getTime() === Date.parse(row.dayEndUtc)
  )
}

function evaluateLightEvents(rows) {
  const comparisons = rows.flatMap(compareEvents)
  const surplusCounts = comparisons.map((comparison) => comparison.surplusCount)
  const errorsSeconds = comparisons.flatMap((comparison) => comparison.errorsSeconds)
  printHeading(`Light events (${rows.length} days, ${errorsSeconds.length} events)`)
  printRow('Days with wrong bounds', rows.filter((row) => !hasExpectedBounds(row)).length, {
    max: 0,
  })
  printRow('Missed events', sumValues(surplusCounts.map((count) => Math.max(0, -count))), {
    max: 0,
  })
  printRow('Invented events', sumValues(surplusCounts.map((count) => Math.max(0, count))), {
    max: 0,
  })
  printRow('Mean time error', getMean(errorsSeconds), { unit: 's' })
  printRow('Largest time error', Math.max(...errorsSeconds), { unit: 's', max: 60 })
}

/** Node applies an assignment to `process.env.TZ` to every later Date operation. */
function evaluateDeviceZoneIndependence(rows) {
  function serializeEvents(deviceTimeZone) {
    process.env.TZ = deviceTimeZone
    return JSON.stringify(rows.map(findRowEvents))
  }
  const expected = serializeEvents('UTC')
  const differingZones = DEVICE_TIME_ZONES.filter((zone) => serializeEvents(zone) !== expected)
  printRow(
    `Device time zones that change a result, of ${DEVICE_TIME_ZONES.length}`,
    differingZones.length,
    { max: 0 },
  )
}

function evaluatePoses(vectors) {
  const errorsDeg = ['ios', 'android'].flatMap((platform) =>
    vectors[platform].map(({ rotation, camera }) => {
      const pose = getCameraPose(rotation, platform)
      const angleErrorsDeg = ['azimuthDeg', 'elevationDeg', 'rollDeg'].map((key) =>
        Math.abs(getAzimuthDifference(pose[key], camera[key])),
      )
      return Math.max(...angleErrorsDeg)
    }),
  )
  printHeading(`Camera pose (${errorsDeg.length} poses)`)
  printRow('Largest error of azimuth, elevation or roll', Math.max(...errorsDeg), {
    unit: '°',
    max: 0.01,
  })
}

const directory = getReferenceDirectory()
const moonRows = readJsonFile(directory, 'moon-positions.json')
const lightRows = readJsonFile(directory, 'light-times.json')

evaluatePositions(
  'Sun position',
  readJsonFile(directory, 'sun-positions.json'),
  getSunPosition,
  0.015,
)
evaluatePositions('Moon position', moonRows, getMoonPosition, 0.05)
evaluateMoonPhases(moonRows)
evaluateLightEvents(lightRows)
evaluateDeviceZoneIndependence(lightRows)
evaluatePoses(readJsonFile(directory, 'orientation-vectors.json'))
