import { createViewport } from '../../utils/orientation/fieldOfView'

export const FOCAL_LENGTH_35_MM = 26
const SENSOR_ASPECT_RATIO = 3 / 4

/**
 * The pose and viewport of a stored picture. iOS crops it to the preview, and Android keeps the
 * whole sensor frame. Both turn it upright by quarter turns.
 */
export function getPhotoFraming({ platform, pose, previewSize, longSidePx }) {
  const isCropped = platform === 'ios'
  const aspectRatio = isCropped ? previewSize.width / previewSize.height : SENSOR_ASPECT_RATIO
  const quarterTurnCount = Math.round(pose.rollDeg / 90)
  const shortSidePx = Math.round(longSidePx * aspectRatio)
  const size =
    quarterTurnCount % 2 === 0
      ? { width: shortSidePx, height: longSidePx }
      : { width: longSidePx, height: shortSidePx }
  return {
    pose: { ...pose, rollDeg: pose.rollDeg - 90 * quarterTurnCount },
    viewport: createViewport(size, FOCAL_LENGTH_35_MM),
  }
}
