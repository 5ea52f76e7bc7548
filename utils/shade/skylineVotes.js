// The votes of a scan: a bounded list of frames (see frameRegistration.js), each with one vote per
// azimuth (see skylineProjection.js). Every function returns a new value, so undo can keep the old.

import { createRange } from '../arrays'
import { registerFrame } from './frameRegistration'
import { AZIMUTH_COUNT, getAzimuthIndex } from './obstruction'
import { resolveAzimuths } from './skylineConsensus'

export const MAX_FRAME_COUNT = 48
/** Votes whose `topDeg` is in the same band show the same part of their meridian. */
const VIEW_BAND_DEG = 20
const VIEW_BAND_COUNT = 5

export function createSkylineVotes() {
  return { frames: [], headingRemainderDeg: 0 }
}

/** Drops the frame whose views are repeated most, so that a single look upwards survives. */
function dropRedundantFrame(frames) {
  const repeatCounts = new Uint8Array(AZIMUTH_COUNT * VIEW_BAND_COUNT)
  const viewsByFrame = frames.map(({ votes }) =>
    votes.map(({ azimuthIndex, topDeg }) => {
      const band = topDeg > 0 ? (topDeg / VIEW_BAND_DEG) | 0 : 0
      const view = azimuthIndex * VIEW_BAND_COUNT + band
      repeatCounts[view]++
      return view
    }),
  )
  // With the cube, one view that no other frame has outweighs a whole frame of repeated views.
  const scores = viewsByFrame.map((views) =>
    views.reduce((score, view) => score + 1 / repeatCounts[view] ** 3, 0),
  )
  const droppedIndex = scores.indexOf(Math.min(...scores))
  return frames.filter((_frame, index) => index !== droppedIndex)
}

function moveVote({ azimuthIndex, topDeg, skylineDeg, bottomDeg, weight }, shift, pitchDeg) {
  return {
    azimuthIndex: getAzimuthIndex(azimuthIndex + shift),
    topDeg: topDeg + pitchDeg,
    skylineDeg: skylineDeg + pitchDeg,
    bottomDeg: bottomDeg + pitchDeg,
    weight,
  }
}

/** Adds a frame, and aligns all frames with each other. */
export function addObservation(votes, observation) {
  if (observation.votes.length === 0) return votes
  const { frames } = votes
  const keptFrames = frames.length < MAX_FRAME_COUNT ? frames : dropRedundantFrame(frames)
  return { ...votes, frames: registerFrame(keptFrames, observation.votes) }
}

/**
 * Adds `headingDeg` to the azimuth and `pitchDeg` to the elevation of every vote. The fraction of
 * a degree that whole azimuths cannot hold is carried to the next call.
 */
export function rotateVotes(votes, headingDeg, pitchDeg) {
  const totalHeadingDeg = votes.headingRemainderDeg + headingDeg
  const shift = Math.round(totalHeadingDeg)
  return {
    frames: votes.frames.map((frame) => ({
      ...frame,
      votes: frame.votes.map((vote) => moveVote(vote, shift, pitchDeg)),
    })),
    headingRemainderDeg: totalHeadingDeg - shift,
  }
}

/** The result of resolveAzimuths for the corrected votes of all frames. */
export function resolveSkyline({ frames }) {
  const votesByAzimuth = createRange(AZIMUTH_COUNT).map(() => [])
  for (const { votes, headingDeg, pitchDeg } of frames) {
    const shift = Math.round(headingDeg)
    for (let index = 0; index < votes.length; index++) {
      const vote = moveVote(votes[index], shift, pitchDeg)
      votesByAzimuth[vote.azimuthIndex].push(vote)
    }
  }
  return resolveAzimuths(votesByAzimuth)
}
