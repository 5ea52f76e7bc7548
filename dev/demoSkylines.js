import { clamp, getAzimuthDifference, toRadians } from '../utils/angles'
import { createRange } from '../utils/arrays'
import { AZIMUTH_COUNT, toMeasuredElevation } from '../utils/shade/obstruction'

/** [azimuthDeg, elevationDeg] corners of the skyline in the simulator's waterfront panorama. */
// prettier-ignore
const WATERFRONT_CORNERS = [
  [0, 0.5], [90, 1], [100, 3], [110, 7], [129, 8], [131, 15], [137, 15], [138, 23], [150, 28],
  [168, 31], [169, 35], [171, 35], [173, 30], [175, 23], [180, 25], [185, 26], [195, 24],
  [201, 17], [203, 12], [214, 14], [216, 16], [218, 13], [230, 17], [235, 13], [250, 11],
  [251, 7], [267, 8], [275, 5], [287, 2], [290, 0.5], [360, 0.5],
]

function createHorizon(getElevationDeg) {
  return createRange(AZIMUTH_COUNT).map((azimuthDeg) =>
    toMeasuredElevation(getElevationDeg(azimuthDeg)),
  )
}

export function createWaterfrontHorizon() {
  return createHorizon((azimuthDeg) => {
    const index = WATERFRONT_CORNERS.findIndex(([cornerDeg]) => cornerDeg > azimuthDeg)
    const [[startDeg, startElevationDeg], [endDeg, endElevationDeg]] = WATERFRONT_CORNERS.slice(
      index - 1,
    )
    const fraction = (azimuthDeg - startDeg) / (endDeg - startDeg)
    return startElevationDeg + fraction * (endElevationDeg - startElevationDeg)
  })
}

/** Each outline maps an offset from the obstacle's centre (-1 to 1) to a share of its height. */
const OUTLINES = {
  tree: (offset) => (1 - offset ** 2) ** 0.35 * (0.95 + 0.05 * Math.sin(17 * offset)),
  house: (offset) => clamp(1.1 - 0.45 * Math.abs(offset), 0, 1),
}

/** A hedge all round, with `obstacles` of the form [outline, centerDeg, widthDeg, heightDeg]. */
export function createGardenHorizon(obstacles) {
  return createHorizon((azimuthDeg) => {
    const azimuthRad = toRadians(azimuthDeg)
    const hedgeDeg = 6 + 2 * Math.sin(5 * azimuthRad) + Math.sin(23 * azimuthRad)
    const obstacleElevations = obstacles.map(([outline, centerDeg, widthDeg, heightDeg]) => {
      const offset = getAzimuthDifference(azimuthDeg, centerDeg) / (widthDeg / 2)
      return Math.abs(offset) < 1 ? heightDeg * OUTLINES[outline](offset) : 0
    })
    return Math.max(hedgeDeg, ...obstacleElevations)
  })
}
