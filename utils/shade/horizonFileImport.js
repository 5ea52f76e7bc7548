import { parseHorizonFile } from './horizonFile'
import { HorizonFileError } from './horizonFileError'
import { getCoveragePct, mergeHorizons } from './obstruction'

const MAX_QUOTED_LENGTH = 40

function readCandidate(text, obstruction, azimuthOrigin) {
  const { horizon, pointCount } = parseHorizonFile(text, { azimuthOrigin })
  return {
    azimuthOrigin,
    pointCount,
    coveragePct: getCoveragePct(horizon),
    obstruction: { ...obstruction, horizon: mergeHorizons(obstruction.horizon, horizon) },
  }
}

/**
 * What `obstruction` would become with the file's skyline: one candidate, or one per azimuth origin
 * when the file is ambiguous. As in a rescan, azimuths that the file does not cover are kept.
 */
export function listImportCandidates(text, obstruction) {
  try {
    return [readCandidate(text, obstruction)]
  } catch (error) {
    if (error.code !== 'ambiguousOrigin') throw error
    return ['north', 'south'].map((azimuthOrigin) =>
      readCandidate(text, obstruction, azimuthOrigin),
    )
  }
}

export function describeImportError(error, translate) {
  if (!(error instanceof HorizonFileError)) return translate('horizonFile.errors.unreadable')
  const fullValue = error.value ?? ''
  const value =
    fullValue.length > MAX_QUOTED_LENGTH ? `${fullValue.slice(0, MAX_QUOTED_LENGTH)}…` : fullValue
  return translate(`horizonFile.errors.${error.code}`, { line: error.lineNumber, value })
}
