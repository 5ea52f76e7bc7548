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

/** Each outline maps an offset from its centre, -1 to 1, to a share of its height. */
const OUTLINES = {
  tree: (offset) => Math.sqrt(1 - offset ** 2) * (0.95 + 0.05 * Math.cos(11 * offset)),
  fir: (offset) => 1 - Math.abs(offset),
  house: (offset) => 1 - 0.45 * Math.abs(offset),
  block: () => 1,
}
/** Outline, azimuth, half width and height, in degrees. */
const SILHOUETTES = [
  ['tree', 124, 7, 8],
  ['house', 141, 8, 13],
  ['block', 145, 1, 14],
  ['fir', 155, 4, 12],
  ['house', 170, 9, 15],
  ['block', 185, 5, 9],
  ['block', 195, 5, 17],
  ['fir', 207, 5, 16],
  ['tree', 224, 14, 27],
  ['tree', 241, 9, 17],
  ['fir', 254, 4, 10],
]

function getSkylineElevation(azimuthDeg) {
  const elevationsDeg = SILHOUETTES.map(([outline, centerDeg, halfWidthDeg, heightDeg]) => {
    const offset = getAzimuthDifference(azimuthDeg, centerDeg) / halfWidthDeg
    return Math.abs(offset) <= 1 ? heightDeg * OUTLINES[outline](offset) : 0
  })
  return Math.max(...elevationsDeg)
}

function createArc([colorKey, date]) {
  const bounds = { start: new Date(`${date}T04:00:00Z`), end: new Date(`${date}T20:00:00Z`) }
  const points = samplePath(getSunPosition, LOCATION, bounds)
  return { colorKey, points: points.filter((point) => point.elevationDeg >= 0) }
}

export function createSkyIllustration({ size, palette, lineScale = 1.4 }) {
  const horizon = createRange(AZIMUTH_COUNT).map(getSkylineElevation)
  return createSkyDiagram({
    site: { obstruction: { ...createEmptyObstruction(), horizon } },
    size,
    palette,
    lineScale,
    hasLabels: false,
    arcs: Object.entries(ARC_DATES).map(createArc),
    bodies: [{ ...getSunPosition(SUN_DATE, LOCATION), colorKey: 'todayArc' }],
  })
}
