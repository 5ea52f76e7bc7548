// Vertex lists for pathProjection.js: the outline of an elevation profile and the area that it blocks.

import { createRange } from '../arrays'
import { AZIMUTH_COUNT, getAzimuthIndex, isMeasured, ZENITH_DEG } from '../shade/obstruction'
import { createVertexList } from './pathProjection'

// Narrow sectors keep each polygon within a hemisphere, and most of them are culled whole.
const SECTOR_WIDTH_DEG = 15
const POLE_DEG = 89.9

/** Each run of consecutive azimuths that `isPresent` accepts, as directions from edge to edge. */
function findRuns(profile, isPresent) {
  const runs = []
  for (const azimuthDeg of createRange(AZIMUTH_COUNT)) {
    const elevationDeg = profile[azimuthDeg]
    if (!isPresent(elevationDeg)) continue
    const getEdge = (step) => {
      const neighborDeg = profile[getAzimuthIndex(azimuthDeg + step)]
      return {
        azimuthDeg: azimuthDeg + step / 2,
        elevationDeg: isPresent(neighborDeg) ? (elevationDeg + neighborDeg) / 2 : elevationDeg,
      }
    }
    if (azimuthDeg === 0 || !isPresent(profile[azimuthDeg - 1])) runs.push([getEdge(-1)])
    const run = runs[runs.length - 1]
    run.push({ azimuthDeg, elevationDeg })
    if (azimuthDeg === AZIMUTH_COUNT - 1 || !isPresent(profile[azimuthDeg + 1])) {
      run.push(getEdge(1))
    }
  }
  return runs
}

/** Neighbouring sectors share a vertex. */
function splitIntoSectors(run) {
  return createRange(Math.ceil((run.length - 1) / SECTOR_WIDTH_DEG)).map((index) =>
    run.slice(index * SECTOR_WIDTH_DEG, (index + 1) * SECTOR_WIDTH_DEG + 1),
  )
}

/** A sector closed along its two meridians, each halved to stay under 90°. */
function createSectorPolygon(sector, poleDeg) {
  const first = sector[0]
  const last = sector[sector.length - 1]
  return createVertexList([
    ...sector,
    { azimuthDeg: last.azimuthDeg, elevationDeg: (last.elevationDeg + poleDeg) / 2 },
    { azimuthDeg: last.azimuthDeg, elevationDeg: poleDeg },
    { azimuthDeg: first.azimuthDeg, elevationDeg: poleDeg },
    { azimuthDeg: first.azimuthDeg, elevationDeg: (first.elevationDeg + poleDeg) / 2 },
  ])
}

function createProfileGeometry(profile, isPresent, poleDeg) {
  const sectors = findRuns(profile, isPresent).flatMap(splitIntoSectors)
  return {
    outline: sectors.map(createVertexList),
    fill: sectors.map((sector) => createSectorPolygon(sector, poleDeg)),
  }
}

/** { outline, fill } for the measured skyline, filled down to the nadir. */
export function createSkylineGeometry(horizon) {
  return createProfileGeometry(horizon, isMeasured, -POLE_DEG)
}

/** { outline, fill } for an overhang's lower edge, filled up to the zenith. */
export function createCeilingGeometry(ceiling) {
  return createProfileGeometry(ceiling, (elevationDeg) => elevationDeg < ZENITH_DEG, POLE_DEG)
}
