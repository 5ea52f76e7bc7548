// The camera API reports no field of view, so it is derived from the EXIF 35 mm equivalent focal
// length. That equivalence is by diagonal (43.27 mm), which makes a 4:3 frame 34.6 mm long.

const DEFAULT_FOCAL_LENGTH_35_MM = 26
const FRAME_LENGTH_MM = 34.6
const FRAME_ASPECT_RATIO = 4 / 3

/**
 * The pinhole camera of a view or image that the 4:3 sensor frame fills. This covers the preview,
 * an iOS photo (cropped to the preview) and an Android photo (the whole frame, either way up).
 */
export function createViewport({ width, height }, focalLength35Mm) {
  const frameLengthPx = Math.max(width, height, Math.min(width, height) * FRAME_ASPECT_RATIO)
  const focalLengthMm = focalLength35Mm || DEFAULT_FOCAL_LENGTH_35_MM
  return { width, height, focalLengthPx: (frameLengthPx * focalLengthMm) / FRAME_LENGTH_MM }
}
