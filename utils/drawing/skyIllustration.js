// Sunsill's emblem: the sky diagram of a stylized street. It needs no time zone data, so the first
// screen can show it.

import { getAzimuthDifference } from '../angles'
import { createRange } from '../arrays'
import { getSunPosition } from '../astronomy/positions'
import { samplePath } from '../astronomy/skyPaths'
import { AZIMUTH_COUNT, createEmptyObstruction } from '../shade/obstruction'
import { createSkyDiagram } from './skyDiagram'

const LOCATION = { lat: 42, lon: 0 }
const ARC_DATES = { juneArc: '2027-06-21', decemberArc: '2027-12-21', todayArc: '2027-03-21' }
const SUN_DATE = new Date('2027-03-21T10:45:00Z')
const GROUND_ELEVATION_DEG = 4

const getTreeHeight = (offset) => Math.sqrt(1 - offset ** 2)
const getHouseHeight = (offset) => 1 - 0.4 * Math.abs(offset)
const SILHOUETTES = [
  { getHeight: getHouseHeight, azimuthDeg: 12, halfWidthDeg: 19, heightDeg: 27 },
  { getHeight: getTreeHeight, azimuthDeg: 45, halfWidthDeg: 12, heightDeg: 17 },
  { getHeight: getTreeHeight, azimuthDeg: 92, halfWidthDeg: 11, heightDeg: 16 },
  { getHeight: getTreeHeight, azimuthDeg: 108, halfWidthDeg: 9, heightDeg: 12 },
  { getHeight: getHouseHeight, azimuthDeg: 163, halfWidthDeg: 14, heightDeg: 16 },
  { getHeight: getTreeHeight, azimuthDeg: 226, halfWidthDeg: 13, heightDeg: 25 },
  { getHeight: getTreeHeight, azimuthDeg: 247, halfWidthDeg: 16, heightDeg: 34 },
  { getHeight: getHouseHeight, azimuthDeg: 321, halfWidthDeg: 14, heightDeg: 19 },
]

function getSkylineElevation(azimuthDeg) {
  const elevationsDeg = SILHOUETTES.map((silhouette) => {
    const offset = getAzimuthDifference(azimuthDeg, silhouette.azimuthDeg) / silhouette.halfWidthDeg
    return Math.abs(offset) <= 1 ? silhouette.heightDeg * silhouette.getHeight(offset) : 0
  })
  return Math.max(GROUND_ELEVATION_DEG, ...elevationsDeg)
}

function createArc([colorKey, date]) {
  const bounds = { start: new Date(`${date}T04:00:00Z`), end: new Date(`${date}T20:00:00Z`) }
  const points = samplePath(getSunPosition, LOCATION, bounds)
  return { colorKey, points: points.filter((point) => point.elevationDeg >= 0) }
}

export function createSkyIllustration({ size, palette }) {
  const horizon = createRange(AZIMUTH_COUNT).map(getSkylineElevation)
  return createSkyDiagram({
    site: { obstruction: { ...createEmptyObstruction(), horizon } },
    size,
    palette,
    hasLabels: false,
    arcs: Object.entries(ARC_DATES).map(createArc),
    bodies: [{ ...getSunPosition(SUN_DATE, LOCATION), colorKey: 'todayArc' }],
  })
}
