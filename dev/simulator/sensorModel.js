import { getDeviceAngles } from '../../test/fakes/deviceAngles'

/** A standard normal deviate (Box-Muller). */
function sampleNormal(getRandom) {
  return Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom())
}

/** The raw angles that an imperfect sensor reports at `pose`, which is relative to true north. */
export function measureAngles(pose, sensor, getRandom = Math.random) {
  const { platform, declinationDeg, compassBiasDeg, pitchBiasDeg, noiseDeg } = sensor
  const sampleNoise = () => noiseDeg * sampleNormal(getRandom)
  return getDeviceAngles(
    {
      azimuthDeg: pose.azimuthDeg - declinationDeg + compassBiasDeg + sampleNoise(),
      elevationDeg: pose.elevationDeg + pitchBiasDeg + sampleNoise(),
      rollDeg: pose.rollDeg + sampleNoise(),
    },
    platform,
  )
}
