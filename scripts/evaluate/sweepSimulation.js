import jpeg from 'jpeg-js'
import { renderPanoramaView } from '../../dev/simulator/panoramaView'
import { createAutomaticMapper } from '../../store/automaticMapper'
import { getDeviceAngles } from '../../test/fakes/deviceAngles'
import { createPoseTracker } from '../../utils/orientation/poseTracker'
import { resizeImage } from '../../utils/shade/imageResize'
import { getScanGuidance } from '../../utils/shade/scanGuidance'
import { addObservation, createSkylineVotes, resolveSkyline } from '../../utils/shade/skylineVotes'
import { createRandom } from '../skyline/random'
import { createSensorNoise, createSimulatedUser } from './simulatedUser'

/** iOS crops a photo to the preview, 34° wide. Android keeps the whole frame, 53° wide. */
const FRAME_WIDTHS_PX = { ios: 74, android: 120 }
const FRAME_HEIGHT_PX = 160
const FOCAL_LENGTH_35_MM = 26
const FOCAL_LENGTH_PX = 120.2
const SUPERSAMPLING = 2
const JPEG_QUALITY = 90

// With the steadiness window and one tick per analysis step, a frame takes one second.
const TICK_MS = 20
const CAPTURE_MS = 400
const DOWNSCALE_MS = 200
const GUIDANCE_INTERVAL_MS = 200
const TIMEOUT_MS = 120000

function renderFrame(panorama, pose, platform) {
  const width = FRAME_WIDTHS_PX[platform]
  const viewport = {
    width: width * SUPERSAMPLING,
    height: FRAME_HEIGHT_PX * SUPERSAMPLING,
    focalLengthPx: FOCAL_LENGTH_PX * SUPERSAMPLING,
  }
  const image = resizeImage(
    renderPanoramaView({ panorama, pose, viewport }),
    width,
    FRAME_HEIGHT_PX,
  )
  return jpeg.encode(image, JPEG_QUALITY).data
}

/**
 * Runs the app's mapper on simulated time until the guidance says 'done' or TIMEOUT_MS is over.
 * Resolves to { horizon, durationMs, frameCount, rejections }.
 */
export function simulateSweep({ panorama, sunDirection, platform, lat, seed }) {
  const random = createRandom(seed)
  const user = createSimulatedUser(random)
  const addNoise = createSensorNoise(random)
  const tracker = createPoseTracker(platform)
  const rejections = []
  let votes = createSkylineVotes()
  let skyline = resolveSkyline(votes)
  let frameCount = 0
  let timeMs = 0

  return new Promise((resolve) => {
    function followGuidance() {
      const { action } = getScanGuidance({ ...skyline, lat, pose: tracker.getPose() })
      user.showAction(action)
      if (action !== 'done' && timeMs < TIMEOUT_MS) return
      mapper.stop()
      resolve({ horizon: skyline.horizon, durationMs: timeMs, frameCount, rejections })
    }

    async function advanceTime(durationMs) {
      const endMs = timeMs + Math.max(TICK_MS, durationMs)
      while (timeMs < endMs) {
        timeMs += TICK_MS
        user.advanceTime(TICK_MS)
        const angles = getDeviceAngles(addNoise(user.getPose(), TICK_MS), platform)
        tracker.addSample({ ...angles, timestampMs: timeMs })
        if (timeMs % GUIDANCE_INTERVAL_MS === 0) followGuidance()
      }
    }

    async function captureFrame({ onCaptured }) {
      const exposureDelayMs = TICK_MS * random.getInteger(1, CAPTURE_MS / TICK_MS - 1)
      await advanceTime(exposureDelayMs)
      const jpegBytes = renderFrame(panorama, user.getPose(), platform)
      await advanceTime(CAPTURE_MS - exposureDelayMs)
      onCaptured()
      await advanceTime(DOWNSCALE_MS)
      return { jpegBytes }
    }

    const mapper = createAutomaticMapper({
      camera: { captureFrame },
      getPose: tracker.getPose,
      getSunDirection: () => sunDirection,
      getFocalLength35Mm: () => FOCAL_LENGTH_35_MM,
      onObservation(observation) {
        frameCount++
        votes = addObservation(votes, observation)
        skyline = resolveSkyline(votes)
      },
      onRejection: (reason) => rejections.push(reason),
      wait: advanceTime,
    })
    mapper.start()
  })
}
