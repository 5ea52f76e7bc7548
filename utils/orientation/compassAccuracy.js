// The platforms report heading accuracy as a level from 0 to 3. `accuracyDeg` is its upper bound.
const LEVEL_STATUSES = [
  { name: 'unreliable', accuracyDeg: 180, needsCalibration: true },
  { name: 'poor', accuracyDeg: 50, needsCalibration: true },
  { name: 'fair', accuracyDeg: 35, needsCalibration: true },
  { name: 'good', accuracyDeg: 20, needsCalibration: false },
]
const UNCHECKED_STATUS = { name: 'unchecked', accuracyDeg: null, needsCalibration: false }
const ALIGNED_STATUS = { name: 'aligned', accuracyDeg: 2, needsCalibration: false }

// Ratios of the model's field strength. The two thresholds keep the warning from flickering.
const INTERFERENCE_ONSET_RATIO = 0.25
const INTERFERENCE_RELEASE_RATIO = 0.15

/** `level` is null when the platform reports none, as when location access is denied. */
export function getCompassStatus(level, isAligned) {
  if (isAligned) return ALIGNED_STATUS
  return LEVEL_STATUSES[level] ?? UNCHECKED_STATUS
}

/** Whether iron or a current nearby distorts the Earth's field, judged by its strength. */
export function detectInterference(measuredMicrotesla, expectedMicrotesla, hadInterference) {
  const deviationRatio = Math.abs(measuredMicrotesla / expectedMicrotesla - 1)
  return deviationRatio > (hadInterference ? INTERFERENCE_RELEASE_RATIO : INTERFERENCE_ONSET_RATIO)
}

/** Whether a stored `headingAccuracyDeg` comes from an alignment. */
export function isAlignedAccuracy(accuracyDeg) {
  return accuracyDeg === ALIGNED_STATUS.accuracyDeg
}
