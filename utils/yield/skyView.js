// The view factor of an isotropic sky: the share of horizontal diffuse light that reaches a plane.
// A sky region is one band of elevation e per azimuth. With `up` the vertical component of the
// plane's normal and `along` its component toward that azimuth, a band contributes the change in
//
//   F(e) = up × sin² e + along × (e + sin e × cos e)
//
// over its part in front of the plane. At the plane itself, F = along × atan2(-along, up).

import { clamp, toRadians } from '../angles'
import { AZIMUTH_COUNT, getAzimuthIndex, ZENITH_DEG } from '../shade/obstruction'

const AZIMUTHS_RAD = Float64Array.from({ length: AZIMUTH_COUNT }, (_value, azimuthDeg) =>
  toRadians(azimuthDeg),
)
const AZIMUTH_SINES = AZIMUTHS_RAD.map(Math.sin)
const AZIMUTH_COSINES = AZIMUTHS_RAD.map(Math.cos)

function createEdge(elevationsDeg) {
  const tangents = new Float64Array(AZIMUTH_COUNT)
  const upTerms = new Float64Array(AZIMUTH_COUNT)
  const alongTerms = new Float64Array(AZIMUTH_COUNT)
  for (let index = 0; index < AZIMUTH_COUNT; index++) {
    const elevationRad = toRadians(elevationsDeg[index])
    const sine = Math.sin(elevationRad)
    const cosine = Math.cos(elevationRad)
    tangents[index] = sine / cosine
    upTerms[index] = sine * sine
    alongTerms[index] = elevationRad + sine * cosine
  }
  return { tangents, upTerms, alongTerms }
}

function createRegion(lowerDeg, upperDeg) {
  const lower = createEdge(lowerDeg)
  const upper = createEdge(upperDeg)
  const total = { east: 0, north: 0, up: 0 }
  for (let index = 0; index < AZIMUTH_COUNT; index++) {
    const alongTerm = upper.alongTerms[index] - lower.alongTerms[index]
    total.east += alongTerm * AZIMUTH_SINES[index]
    total.north += alongTerm * AZIMUTH_COSINES[index]
    total.up += upper.upTerms[index] - lower.upTerms[index]
  }
  return { lower, upper, total }
}

/** The open sky, and the sky behind deciduous trees (null when none is marked). */
export function createSkyRegions({ horizon, ceiling, deciduous }) {
  const topDeg = horizon.map((_elevationDeg, index) =>
    ceiling ? clamp(ceiling[index], 0, ZENITH_DEG) : ZENITH_DEG,
  )
  const skylineDeg = horizon.map((elevationDeg, index) => clamp(elevationDeg, 0, topDeg[index]))
  const getTreeBaseDeg = (elevationDeg, index) => (deciduous[index] ? 0 : elevationDeg)
  return {
    openRegion: createRegion(skylineDeg, topDeg),
    treeRegion: deciduous ? createRegion(skylineDeg.map(getTreeBaseDeg), skylineDeg) : null,
  }
}

/** Integrates over the whole region, then removes what lies behind the plane. */
export function getViewFactor({ lower, upper, total }, { east, north, up, azimuthDeg }) {
  const { atan2 } = Math
  const { tangents, upTerms, alongTerms } = lower
  const upperTangents = upper.tangents
  const sines = AZIMUTH_SINES
  const cosines = AZIMUTH_COSINES
  const azimuthCount = AZIMUTH_COUNT
  const firstRearIndex = getAzimuthIndex(azimuthDeg + 90)
  const lastRearIndex = firstRearIndex + azimuthCount / 2
  let sum = east * total.east + north * total.north + up * total.up

  for (let rearIndex = firstRearIndex; rearIndex <= lastRearIndex; rearIndex++) {
    const index = rearIndex < azimuthCount ? rearIndex : rearIndex - azimuthCount
    const along = east * sines[index] + north * cosines[index]
    if (up * tangents[index] + along >= 0) continue
    const isWhollyBehind = up * upperTangents[index] + along <= 0
    const rearEnd = isWhollyBehind
      ? up * upper.upTerms[index] + along * upper.alongTerms[index]
      : along * atan2(-along, up)
    sum -= rearEnd - (up * upTerms[index] + along * alongTerms[index])
  }
  return Math.max(0, sum / azimuthCount)
}
