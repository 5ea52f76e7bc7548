// The votes of a scan: for each azimuth, a bounded list of { topDeg, skylineDeg, bottomDeg, weight }
// (see skylineProjection.js). Every function returns a new value, so undo can keep the old one.

import { createRange } from '../arrays'
import { registerFrame } from './frameRegistration'
import { AZIMUTH_COUNT, getAzimuthIndex } from './obstruction'

export const MAX_VOTES_PER_AZIMUTH = 9
/** Votes whose frames end within this angle of each other show the same part of the meridian. */
const SAME_VIEW_TOLERANCE_DEG = 10

export function createSkylineVotes() {
  return { byAzimuth: createRange(AZIMUTH_COUNT).map(() => []), headingRemainderDeg: 0 }
}

/** Drops the oldest vote of the most repeated view, so that a single look upwards survives. */
function dropRedundantVote(azimuthVotes) {
  const repeatCounts = azimuthVotes.map(
    ({ topDeg }) =>
      azimuthVotes.filter((other) => Math.abs(other.topDeg - topDeg) < SAME_VIEW_TOLERANCE_DEG)
        .length,
  )
  const droppedIndex = repeatCounts.indexOf(Math.max(...repeatCounts))
  return azimuthVotes.filter((_vote, index) => index !== droppedIndex)
}

function raiseVote({ topDeg, skylineDeg, bottomDeg, weight }, pitchDeg) {
  return {
    topDeg: topDeg + pitchDeg,
    skylineDeg: skylineDeg + pitchDeg,
    bottomDeg: bottomDeg + pitchDeg,
    weight,
  }
}

/** Aligns a frame with the skyline mapped so far, and adds its votes. */
export function addObservation(votes, observation) {
  const { shiftDeg, pitchDeg } = registerFrame(observation.votes, votes.byAzimuth)
  const byAzimuth = [...votes.byAzimuth]
  for (const vote of observation.votes) {
    const index = getAzimuthIndex(vote.azimuthIndex + shiftDeg)
    const isFull = byAzimuth[index].length >= MAX_VOTES_PER_AZIMUTH
    const keptVotes = isFull ? dropRedundantVote(byAzimuth[index]) : byAzimuth[index]
    byAzimuth[index] = [...keptVotes, raiseVote(vote, pitchDeg)]
  }
  return { ...votes, byAzimuth }
}

/**
 * Adds `headingDeg` to the azimuth and `pitchDeg` to the elevation of every vote. The fraction of
 * a degree that whole azimuths cannot hold is carried to the next call.
 */
export function rotateVotes(votes, headingDeg, pitchDeg) {
  const totalHeadingDeg = votes.headingRemainderDeg + headingDeg
  const shift = Math.round(totalHeadingDeg)
  return {
    byAzimuth: createRange(AZIMUTH_COUNT).map((index) =>
      votes.byAzimuth[getAzimuthIndex(index - shift)].map((vote) => raiseVote(vote, pitchDeg)),
    ),
    headingRemainderDeg: totalHeadingDeg - shift,
  }
}

export { resolveSkyline } from './skylineConsensus'
