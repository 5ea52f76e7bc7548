import { clamp, normalizeAzimuth } from '../../utils/angles'

const REACTION_TIME_MS = 400
const ACCELERATION_TIME_CONSTANT_MS = 250
/** Degrees a second of [turn, tilt] for each action of the guidance. */
const ACTION_RATES = {
  turnLeft: [-12, 0],
  turnRight: [12, 0],
  tiltUp: [0, 14],
  tiltDown: [0, -14],
  hold: [0, 0],
  done: [0, 0],
}
const SWAY_DEG = { azimuthDeg: 0.8, elevationDeg: 1.5, rollDeg: 4 }
const SENSOR_NOISE_DEG = 1
const SENSOR_NOISE_TIME_CONSTANT_MS = 1000
const SENSOR_JITTER_DEG = 0.3

function mapPose(pose, getAngle) {
  return Object.fromEntries(
    Object.entries(pose).map(([axis, angleDeg], index) => [axis, getAngle(angleDeg, axis, index)]),
  )
}

/** A person who starts in a random direction, sways, and follows the guidance after a delay. */
export function createSimulatedUser(random) {
  const aim = {
    azimuthDeg: random.getUniform(0, 360),
    elevationDeg: random.getUniform(0, 15),
    rollDeg: 0,
  }
  const pendingActions = []
  let action = 'hold'
  let rates = [0, 0]
  let timeMs = 0
  return {
    showAction(nextAction) {
      pendingActions.push({ action: nextAction, dueMs: timeMs + REACTION_TIME_MS })
    },
    advanceTime(elapsedMs) {
      timeMs += elapsedMs
      while (pendingActions[0]?.dueMs <= timeMs) action = pendingActions.shift().action
      const weight = elapsedMs / ACCELERATION_TIME_CONSTANT_MS
      rates = rates.map((rate, index) => rate + weight * (ACTION_RATES[action][index] - rate))
      aim.azimuthDeg = normalizeAzimuth(aim.azimuthDeg + (rates[0] * elapsedMs) / 1000)
      aim.elevationDeg = clamp(aim.elevationDeg + (rates[1] * elapsedMs) / 1000, -30, 85)
    },
    getPose: () =>
      mapPose(
        aim,
        (angleDeg, axis, index) =>
          angleDeg + SWAY_DEG[axis] * Math.sin(timeMs / (270 + 190 * index)),
      ),
  }
}

/**
 * Returns `addNoise(pose, elapsedMs)`. The error on each axis drifts as a Gauss-Markov process, so
 * that smoothing cannot remove it, and has white jitter on top.
 */
export function createSensorNoise(random) {
  let drift = mapPose(SWAY_DEG, () => SENSOR_NOISE_DEG * random.getNormal())
  return (pose, elapsedMs) => {
    const retention = Math.exp(-elapsedMs / SENSOR_NOISE_TIME_CONSTANT_MS)
    const innovationDeg = SENSOR_NOISE_DEG * Math.sqrt(1 - retention ** 2)
    drift = mapPose(drift, (errorDeg) => retention * errorDeg + innovationDeg * random.getNormal())
    return mapPose(
      pose,
      (angleDeg, axis) => angleDeg + drift[axis] + SENSOR_JITTER_DEG * random.getNormal(),
    )
  }
}
