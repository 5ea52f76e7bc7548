// The filled regions of the sky diagram: open sky, unknown sky, overhang and deciduous trees.

import { createRange } from '../arrays'
import { AZIMUTH_COUNT, isMeasured, ZENITH_DEG } from '../shade/obstruction'
import { createGradientStops, createPathData } from './shapes'

const HATCH_SPACING = 7

/** The runs of consecutive azimuth indexes that satisfy `isIncluded`. */
function findAzimuthRuns(isIncluded) {
  const runs = []
  for (const index of createRange(AZIMUTH_COUNT).filter(isIncluded)) {
    const lastRun = runs.at(-1)
    if (lastRun?.at(-1) === index - 1) lastRun.push(index)
    else runs.push([index])
  }
  return runs
}

/** Path data of the area between two elevations, over the included azimuths. */
function createBandData(projection, { isIncluded, getLowerDeg, getUpperDeg }) {
  function traceEdge(run, getElevationDeg) {
    const project = (azimuthDeg, index) =>
      projection.projectDirection({ azimuthDeg, elevationDeg: getElevationDeg(index) })
    return [
      project(run[0] - 0.5, run[0]),
      ...run.map((index) => project(index, index)),
      project(run.at(-1) + 0.5, run.at(-1)),
    ]
  }
  return findAzimuthRuns(isIncluded)
    .map((run) => [...traceEdge(run, getLowerDeg), ...traceEdge(run, getUpperDeg).reverse()])
    .map((points) => `${createPathData(points)}Z`)
    .join('')
}

export function createRegionDefinitions({ center, radius }, palette) {
  return [
    {
      type: 'radialGradient',
      id: 'sky',
      gradientUnits: 'userSpaceOnUse',
      cx: center,
      cy: center,
      r: radius,
      children: createGradientStops([
        [0, palette.skyZenith],
        [1, palette.skyHorizon],
      ]),
    },
    {
      type: 'pattern',
      id: 'hatch',
      patternUnits: 'userSpaceOnUse',
      width: HATCH_SPACING,
      height: HATCH_SPACING,
      children: [
        {
          type: 'path',
          d: `M0 ${HATCH_SPACING}L${HATCH_SPACING} 0`,
          stroke: palette.secondary,
          strokeOpacity: 0.38,
          strokeWidth: 1,
        },
      ],
    },
  ]
}

export function createRegionShapes(projection, { horizon, ceiling, deciduous }, palette) {
  const { center, radius } = projection
  const skylinePoints = horizon.map((elevationDeg, azimuthDeg) =>
    projection.projectDirection({ azimuthDeg, elevationDeg }),
  )
  const unknownData = createBandData(projection, {
    isIncluded: (index) => !isMeasured(horizon[index]),
    getLowerDeg: () => 0,
    getUpperDeg: () => ZENITH_DEG,
  })
  const deciduousData = createBandData(projection, {
    isIncluded: (index) => deciduous?.[index],
    getLowerDeg: () => 0,
    getUpperDeg: (index) => horizon[index],
  })
  const overhangData = createBandData(projection, {
    isIncluded: (index) => ceiling && ceiling[index] < ZENITH_DEG,
    getLowerDeg: (index) => Math.max(ceiling[index], horizon[index]),
    getUpperDeg: () => ZENITH_DEG,
  })
  const paths = [
    { d: `${createPathData(skylinePoints)}Z`, fill: 'url(#sky)' },
    { d: unknownData, fill: 'url(#hatch)' },
    { d: deciduousData, fill: palette.good, fillOpacity: 0.45 },
    { d: overhangData, fill: palette.overhang },
  ]
  return [
    { type: 'circle', cx: center, cy: center, r: radius, fill: palette.ground },
    ...paths.filter(({ d }) => d).map((path) => ({ type: 'path', ...path })),
  ]
}
