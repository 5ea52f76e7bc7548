import { createViewport } from '../orientation/fieldOfView'
import { getPoseMatrix } from '../orientation/rotation'
import { isFrameBlurred, isFrameTooDark } from './frameQuality'
import { limitImageSize } from './imageResize'
import { ANALYSIS_LENGTH_PX, detectSkylineInSteps } from './skylineDetection'
import { projectSkyline } from './skylineProjection'
import { applyGroundPrior, applySunPrior } from './skyPriors'

function decodeFrame(jpegBytes) {
  const { decode } = require('jpeg-js')
  // Without useTArray the decoder needs Buffer, which Hermes lacks.
  return limitImageSize(decode(jpegBytes, { useTArray: true }), ANALYSIS_LENGTH_PX)
}

/**
 * A generator that yields between steps of bounded duration. It returns { rejection } or
 * { observation: { pose, votes } }, and throws when `jpegBytes` is not a JPEG.
 */
export function* analyzeFrameInSteps({ jpegBytes, pose, focalLength35Mm, sunDirection }) {
  const image = decodeFrame(jpegBytes)
  yield
  if (isFrameTooDark(image, sunDirection)) return { rejection: 'tooDark' }
  if (isFrameBlurred(image)) return { rejection: 'blurred' }

  const viewport = createViewport(image, focalLength35Mm)
  const matrix = getPoseMatrix(pose)
  const rows = yield* detectSkylineInSteps(image, (logits, features) => {
    if (sunDirection) applySunPrior(logits, features, matrix, viewport, sunDirection)
    applyGroundPrior(logits, features, matrix, viewport)
  })
  yield
  return { observation: { pose, votes: projectSkyline(rows, pose, matrix, viewport) } }
}
