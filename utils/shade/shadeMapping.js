// What one scan has measured, with its undo history. Every function returns a new mapping.
//
//   votes, automatic  the camera frames' votes, and the skyline that they resolve to
//   manual            an obstruction that was traced or drawn; it wins over the votes
//   history           earlier { votes, automatic, manual }, the latest last

import {
  createEmptyObstruction,
  getAzimuthIndex,
  getCoveragePct,
  mergeHorizons,
  toMeasuredElevation,
  UNKNOWN_ELEVATION_DEG,
  ZENITH_DEG,
} from './obstruction'
import { addObservation, createSkylineVotes, resolveSkyline, rotateVotes } from './skylineVotes'
import { applyStroke } from './strokes'

const MAX_UNDO_COUNT = 20

function createMeasurement(votes, manual) {
  return { votes, automatic: resolveSkyline(votes), manual }
}

/** A resumed draft no longer has its votes, so all of its `obstruction` counts as manual. */
export function createShadeMapping(obstruction = createEmptyObstruction()) {
  return { ...createMeasurement(createSkylineVotes(), obstruction), history: [] }
}

export function getMappedObstruction({ automatic, manual }) {
  return { ...manual, horizon: mergeHorizons(automatic.horizon, manual.horizon) }
}

export function addUndoStep({ history, ...measurement }) {
  return { ...measurement, history: [...history, measurement].slice(-MAX_UNDO_COUNT) }
}

/** Only a frame that maps new azimuths is an undo step; the others refine the current one. */
export function addFrame(mapping, observation) {
  const measurement = createMeasurement(addObservation(mapping.votes, observation), mapping.manual)
  const hasGrown =
    getCoveragePct(measurement.automatic.horizon) > getCoveragePct(mapping.automatic.horizon)
  return { ...(hasGrown ? addUndoStep(mapping) : mapping), ...measurement }
}

/** Draws the line through `directions` into `layer`, which is skyline or overhang. */
export function drawLine(mapping, layer, directions) {
  const manual = directions.reduce(
    (obstruction, to, index) => applyStroke(obstruction, layer, directions[index - 1] ?? to, to),
    mapping.manual,
  )
  return { ...mapping, manual }
}

export function undoLastStep(mapping) {
  const { history } = mapping
  if (history.length === 0) return mapping
  const { votes, manual, automatic = resolveSkyline(votes) } = history[history.length - 1]
  return { votes, automatic, manual, history: history.slice(0, -1) }
}

export function clearMapping(mapping) {
  return { ...createShadeMapping(), history: addUndoStep(mapping).history }
}

function correctProfile(profile, emptyDeg, { headingDeg, pitchDeg }) {
  return profile.map((_, index) => {
    const elevationDeg = profile[getAzimuthIndex(index - Math.round(headingDeg))]
    return elevationDeg === emptyDeg ? emptyDeg : toMeasuredElevation(elevationDeg + pitchDeg)
  })
}

function correctStep({ votes, manual }, change) {
  return {
    votes: rotateVotes(votes, change.headingDeg, change.pitchDeg),
    manual: {
      ...manual,
      horizon: correctProfile(manual.horizon, UNKNOWN_ELEVATION_DEG, change),
      ceiling: manual.ceiling && correctProfile(manual.ceiling, ZENITH_DEG, change),
    },
  }
}

/**
 * Moves everything by a change of the compass correction, so that it stays on the same scenery.
 * The history moves too; its votes are resolved again only when a step is restored.
 */
export function correctMapping(mapping, change) {
  const { votes, manual } = correctStep(mapping, change)
  return {
    ...createMeasurement(votes, manual),
    history: mapping.history.map((step) => correctStep(step, change)),
  }
}
