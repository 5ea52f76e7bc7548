import { toRadians } from '../angles'
import { getAzimuthIndex, ZENITH_DEG } from './obstruction'

const ELEVATION_STEP_DEG = 0.5
/** Azimuths further from the camera's are seen only when it points near the zenith. */
const MAX_AZIMUTH_OFFSET_DEG = 60
const MAX_ELEVATION_OFFSET_DEG = 42
const MIN_ELEVATION_DEG = -10
/** A meridian that only cuts a corner of the frame says too little. */
const MIN_VISIBLE_SPAN_DEG = 12
/** The weight at the frame's side, where lens distortion and roll errors are largest. */
const SIDE_WEIGHT = 0.4
/**
 * In a tilted frame a meridian crosses pixel columns, and can enter one far below its boundary,
 * beside a wall that leans in perspective. Beyond this depth the previous column's row applies.
 */
const MAX_ENTRY_DEPTH_PX = 3

function createElevationSamples(pose) {
  const samples = []
  const startDeg = Math.min(ZENITH_DEG, pose.elevationDeg + MAX_ELEVATION_OFFSET_DEG)
  const endDeg = Math.max(MIN_ELEVATION_DEG, pose.elevationDeg - MAX_ELEVATION_OFFSET_DEG)
  for (let elevationDeg = startDeg; elevationDeg >= endDeg; elevationDeg -= ELEVATION_STEP_DEG) {
    const elevation = toRadians(elevationDeg)
    samples.push({ elevationDeg, sine: Math.sin(elevation), cosine: Math.cos(elevation) })
  }
  return samples
}

/** Follows one meridian down through the frame. projectVector is inlined to avoid allocation. */
function traceMeridian(azimuthDeg, samples, rows, matrix, { width, height, focalLengthPx }) {
  const east = Math.sin(toRadians(azimuthDeg))
  const north = Math.cos(toRadians(azimuthDeg))
  const [levelX, levelY, levelZ] = [0, 1, 2].map(
    (axis) => matrix[axis] * east + matrix[axis + 3] * north,
  )
  const [upX, upY, upZ] = matrix.slice(6)
  let topDeg = null
  let bottomDeg = null
  let skylineDeg = null
  let boundaryRow = null
  let lastSkyX = width / 2
  for (let index = 0; index < samples.length; index++) {
    const { elevationDeg, sine, cosine } = samples[index]
    const scale = -focalLengthPx / (levelZ * cosine + upZ * sine)
    const x = width / 2 + scale * (levelX * cosine + upX * sine)
    const y = height / 2 - scale * (levelY * cosine + upY * sine)
    if (scale < 0 || x < 0 || x >= width || y < 0 || y >= height) continue
    if (topDeg === null) topDeg = elevationDeg
    bottomDeg = elevationDeg
    if (skylineDeg !== null) continue
    lastSkyX = x
    if (boundaryRow === null || y - rows[x | 0] < MAX_ENTRY_DEPTH_PX) boundaryRow = rows[x | 0]
    if (y >= boundaryRow) skylineDeg = elevationDeg + ELEVATION_STEP_DEG / 2
  }
  if (topDeg === null || topDeg - bottomDeg < MIN_VISIBLE_SPAN_DEG) return null
  return {
    topDeg,
    bottomDeg,
    skylineDeg: Math.min(topDeg, skylineDeg ?? bottomDeg),
    weight: 1 - (1 - SIDE_WEIGHT) * Math.abs((2 * lastSkyX) / width - 1),
  }
}

/**
 * Converts a frame's skyline `rows` to one vote per visible azimuth: sky from `topDeg` down to
 * `skylineDeg`, and obstruction from there to `bottomDeg`. `skylineDeg` equals `topDeg` when no
 * sky is seen, and `bottomDeg` when only sky is seen.
 */
export function projectSkyline(rows, pose, matrix, viewport) {
  const samples = createElevationSamples(pose)
  const votes = []
  for (let offsetDeg = -MAX_AZIMUTH_OFFSET_DEG; offsetDeg <= MAX_AZIMUTH_OFFSET_DEG; offsetDeg++) {
    const azimuthIndex = getAzimuthIndex(pose.azimuthDeg + offsetDeg)
    const vote = traceMeridian(azimuthIndex, samples, rows, matrix, viewport)
    if (vote) votes.push({ azimuthIndex, ...vote })
  }
  return votes
}
