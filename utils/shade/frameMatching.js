// Two frames that overlap show the same skyline, so the offset between their votes is the
// difference between their pose errors.

import { getAzimuthDifference } from '../angles'
import { getAzimuthIndex } from './obstruction'
import { hasSkyline } from './skylineConsensus'

const MAX_SHIFT_DEG = 6
/** With fewer comparable shifts, the best one may lie outside the overlap. */
const MIN_FIT_COUNT = 5
const MIN_OVERLAP_COUNT = 8
/** Larger differences are detection errors, which say nothing about the pose. */
const MAX_RESIDUAL_DEG = 4
const INLIER_RESIDUAL_DEG = 1.5
/** The mean residual that the pixel size causes in a perfect match. */
const RESIDUAL_FLOOR_DEG = 0.1
/** The errors of adjacent azimuths are correlated, so each counts as part of a sample. */
const SAMPLES_PER_AZIMUTH = 0.5
/** Variances in square degrees: of the shift before matching, and of the best possible match. */
const PRIOR_SHIFT_VARIANCE = 6
const MIN_SHIFT_VARIANCE = 0.1
const MIN_PITCH_VARIANCE = 0.08
/** The variances of one frame's pose. The heading includes the unknown moment of the exposure. */
const POSE_HEADING_VARIANCE = 2
const POSE_PITCH_VARIANCE = 1

/** The skyline by azimuth, counted from the first vote. It is NaN where a vote is only a bound. */
function createProfile(votes) {
  const startIndex = votes[0].azimuthIndex
  const getOffset = (vote) => getAzimuthIndex(vote.azimuthIndex - startIndex)
  const profile = new Array(getOffset(votes[votes.length - 1]) + 1).fill(NaN)
  for (const vote of votes) if (hasSkyline(vote)) profile[getOffset(vote)] = vote.skylineDeg
  return profile
}

/** The mean of the values within `radius` of `center`, or NaN when there is none. */
function getInlierMean(values, center, radius) {
  let sum = 0
  let count = 0
  for (let index = 0; index < values.length; index++) {
    const value = values[index]
    if (value < center - radius || value > center + radius) continue
    sum += value
    count++
  }
  return sum / count
}

/** Compares `profile[index]` with `reference[index + offset]`. Null when too little overlaps. */
function fitPitch(reference, profile, offset) {
  const differencesDeg = []
  const endIndex = Math.min(profile.length, reference.length - offset)
  for (let index = Math.max(0, -offset); index < endIndex; index++) {
    const differenceDeg = reference[index + offset] - profile[index]
    if (!Number.isNaN(differenceDeg)) differencesDeg.push(differenceDeg)
  }
  const count = differencesDeg.length
  const coarsePitchDeg = getInlierMean(differencesDeg, 0, MAX_RESIDUAL_DEG)
  const pitchDeg = getInlierMean(differencesDeg, coarsePitchDeg, INLIER_RESIDUAL_DEG)
  if (count < MIN_OVERLAP_COUNT || Number.isNaN(coarsePitchDeg + pitchDeg)) return null
  let residualSum = 0
  for (let index = 0; index < count; index++) {
    const residualDeg = Math.abs(differencesDeg[index] - pitchDeg)
    residualSum += residualDeg < MAX_RESIDUAL_DEG ? residualDeg : MAX_RESIDUAL_DEG
  }
  return { pitchDeg, count, residualDeg: RESIDUAL_FLOOR_DEG + residualSum / count }
}

/**
 * The { headingDeg, pitchDeg } that move `votes` onto `referenceVotes`, or null without enough
 * overlap. `headingWeight` and `pitchWeight` are their precisions, relative to that of a pose. A
 * level skyline fits at any shift, so its `headingWeight` is near 0.
 */
export function matchFrames(referenceVotes, votes) {
  const reference = createProfile(referenceVotes)
  const profile = createProfile(votes)
  const offset = getAzimuthDifference(votes[0].azimuthIndex, referenceVotes[0].azimuthIndex)
  const fits = []
  for (let shiftDeg = -MAX_SHIFT_DEG; shiftDeg <= MAX_SHIFT_DEG; shiftDeg++) {
    const fit = fitPitch(reference, profile, offset + shiftDeg)
    if (fit) fits.push({ shiftDeg, ...fit })
  }
  if (fits.length < MIN_FIT_COUNT) return null

  // The posterior of the shift, for Laplace-distributed residuals of unknown scale.
  const bestFit = fits.reduce((best, fit) => (fit.residualDeg < best.residualDeg ? fit : best))
  const probabilities = fits.map(
    ({ shiftDeg, residualDeg }) =>
      (bestFit.residualDeg / residualDeg) ** (SAMPLES_PER_AZIMUTH * bestFit.count) *
      Math.exp(-(shiftDeg ** 2) / (2 * PRIOR_SHIFT_VARIANCE)),
  )
  const getWeightedSum = (getValue) =>
    fits.reduce((sum, fit, index) => sum + probabilities[index] * getValue(fit), 0)
  const probabilitySum = getWeightedSum(() => 1)
  const headingDeg = getWeightedSum((fit) => fit.shiftDeg) / probabilitySum
  const shiftVariance = getWeightedSum((fit) => (fit.shiftDeg - headingDeg) ** 2) / probabilitySum
  const shiftPrecision = 1 / (shiftVariance + MIN_SHIFT_VARIANCE) - 1 / PRIOR_SHIFT_VARIANCE
  const pitchVariance = bestFit.residualDeg ** 2 / (SAMPLES_PER_AZIMUTH * bestFit.count)
  return {
    headingDeg,
    pitchDeg: getWeightedSum((fit) => fit.pitchDeg) / probabilitySum,
    headingWeight: POSE_HEADING_VARIANCE * Math.max(0, shiftPrecision),
    pitchWeight: POSE_PITCH_VARIANCE / (pitchVariance + MIN_PITCH_VARIANCE),
  }
}
