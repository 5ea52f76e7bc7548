import { analyzeFrameInSteps } from '../utils/shade/frameAnalysis'
import {
  getExposurePose,
  isRolled,
  isSteady,
  STEADINESS_WINDOW_MS,
} from '../utils/shade/steadiness'

function waitForTimeout(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs))
}

/**
 * Captures and analyses one frame after another while the phone is steady. No callback is called
 * after stop(). `onRejection` receives 'moved', 'rolled', 'blurred', 'tooDark' or 'captureFailed'.
 * The camera service enforces the capture timeout. `wait` lets a simulation supply its own time.
 */
export function createAutomaticMapper({
  camera,
  getPose,
  getSunDirection,
  getFocalLength35Mm,
  onObservation,
  onRejection,
  wait = waitForTimeout,
}) {
  let currentRun = null
  let previousLoop = Promise.resolve()

  async function analyzeFrame(run, frame) {
    const steps = analyzeFrameInSteps(frame)
    while (run === currentRun) {
      const step = steps.next()
      if (step.done) return step.value
      // Touches and sensor samples are handled between steps.
      await wait(0)
    }
    return {}
  }

  async function captureAndAnalyze(run, earlierPose, startPose) {
    let endPose = null
    const { jpegBytes } = await camera.captureFrame({
      onCaptured: () => {
        endPose = getPose()
      },
    })
    const pose = endPose && getExposurePose(earlierPose, startPose, endPose)
    if (!pose) return { rejection: 'moved' }
    return analyzeFrame(run, {
      jpegBytes,
      pose,
      focalLength35Mm: getFocalLength35Mm(),
      sunDirection: getSunDirection(),
    })
  }

  async function attemptFrame(run) {
    const earlierPose = getPose()
    await wait(STEADINESS_WINDOW_MS)
    const pose = getPose()
    if (run !== currentRun || !earlierPose || !pose) return {}
    if (isRolled(pose)) return { rejection: 'rolled' }
    if (!isSteady(earlierPose, pose)) return { rejection: 'moved' }
    return captureAndAnalyze(run, earlierPose, pose).catch(() => ({ rejection: 'captureFailed' }))
  }

  async function runLoop(run) {
    while (run === currentRun) {
      const { observation, rejection } = await attemptFrame(run)
      if (run !== currentRun) return
      if (observation) onObservation(observation)
      if (rejection) onRejection(rejection)
    }
  }

  return {
    start() {
      if (currentRun) return
      const run = {}
      currentRun = run
      // A restart waits for the capture that is still in flight.
      previousLoop = Promise.allSettled([previousLoop]).then(() => runLoop(run))
    },
    stop() {
      currentRun = null
    },
  }
}
