import {
  createEmptyObstruction,
  createUnknownHorizon,
  getAzimuthIndex,
  getCoveragePct,
  getSunTransmittance,
  isLeaflessMonth,
  isMeasured,
  mergeHorizons,
  toMeasuredElevation,
} from '../../../utils/shade/obstruction'

const createUniformArray = (value) => new Array(360).fill(value)
const wall = { ...createEmptyObstruction(), horizon: createUniformArray(20) }
const trees = { ...wall, deciduous: createUniformArray(true) }

test.each([
  [359.6, 0],
  [-1, 359],
  [90.4, 90],
])('azimuth %d has index %d', (azimuthDeg, expectedIndex) => {
  expect(getAzimuthIndex(azimuthDeg)).toBe(expectedIndex)
})

test('a measurement far below the horizontal still counts as measured', () => {
  expect(isMeasured(toMeasuredElevation(-30))).toBe(true)
})

test('coverage is the share of measured azimuths', () => {
  expect(getCoveragePct(createUnknownHorizon().fill(10, 0, 90))).toBe(25)
})

test('merging replaces only the measured azimuths', () => {
  const mergedHorizon = mergeHorizons(wall.horizon, createUnknownHorizon().fill(40, 0, 1))
  expect(mergedHorizon.slice(0, 2)).toEqual([40, 20])
})

test('the leafless season follows the hemisphere', () => {
  expect([isLeaflessMonth(0, 48), isLeaflessMonth(0, -34), isLeaflessMonth(6, -34)]).toEqual([
    true,
    false,
    true,
  ])
})

test.each([
  ['unknown sky is open', createEmptyObstruction(), 1, false, 1],
  ['the sun below 0° is blocked', createEmptyObstruction(), -1, false, 0],
  ['the sun below the skyline is blocked', wall, 19, true, 0],
  [
    'the sun above the ceiling is blocked',
    { ...wall, ceiling: createUniformArray(50) },
    51,
    false,
    0,
  ],
  ['a tree in leaf blocks the sun', trees, 10, false, 0],
  ['a leafless tree passes half the light', trees, 10, true, 0.5],
])('%s', (_title, obstruction, elevationDeg, isLeafless, expectedTransmittance) => {
  expect(getSunTransmittance(obstruction, 180, elevationDeg, isLeafless)).toBe(
    expectedTransmittance,
  )
})
