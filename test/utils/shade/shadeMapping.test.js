import { createRange } from '../../../utils/arrays'
import { createEmptyObstruction, hasMappedShade } from '../../../utils/shade/obstruction'
import { mergeObstructions } from '../../../utils/shade/obstructionMerge'
import {
  addFrame,
  addUndoStep,
  clearMapping,
  correctMapping,
  createShadeMapping,
  drawLine,
  getMappedObstruction,
  undoLastStep,
} from '../../../utils/shade/shadeMapping'
import { createPose } from '../../fixtures/poses'

/** A frame that sees a skyline of `skylineDeg` over the 30 azimuths from `firstAzimuthDeg`. */
function createObservation(firstAzimuthDeg, skylineDeg) {
  const vote = { topDeg: 55, skylineDeg, bottomDeg: -12, weight: 1 }
  return {
    votes: createRange(30).map((index) => ({ ...vote, azimuthIndex: firstAzimuthDeg + index })),
  }
}

function drawLevelLine(mapping, layer, fromDeg, toDeg, elevationDeg) {
  const directions = [createPose(fromDeg, elevationDeg), createPose(toDeg, elevationDeg)]
  return drawLine(addUndoStep(mapping), layer, directions)
}

const getHorizon = (mapping) => getMappedObstruction(mapping).horizon

test('a manual correction wins over earlier and later votes', () => {
  const scanned = addFrame(createShadeMapping(), createObservation(170, 20))
  const corrected = drawLevelLine(scanned, 'skyline', 178, 182, 8)
  const horizon = getHorizon(addFrame(corrected, createObservation(170, 20)))
  expect([horizon[175], horizon[180], horizon[185]]).toEqual([20, 8, 20])
})

test('an overhang is drawn into the ceiling and leaves the skyline unknown', () => {
  const obstruction = getMappedObstruction(
    drawLevelLine(createShadeMapping(), 'overhang', 350, 10, 40),
  )
  expect([obstruction.ceiling[0], obstruction.ceiling[11], obstruction.horizon[0]]).toEqual([
    40, 90, -5,
  ])
  expect(hasMappedShade(obstruction)).toBe(true)
})

test('undo removes the last mapped stretch, however many frames refined it', () => {
  const observations = [100, 130, 130, 130].map((azimuthDeg) => createObservation(azimuthDeg, 15))
  const horizon = getHorizon(undoLastStep(observations.reduce(addFrame, createShadeMapping())))
  expect([horizon[110], horizon[140]]).toEqual([15, -5])
})

test('clear can be undone', () => {
  const cleared = clearMapping(drawLevelLine(createShadeMapping(), 'skyline', 90, 120, 12))
  expect(hasMappedShade(getMappedObstruction(cleared))).toBe(false)
  expect(getHorizon(undoLastStep(cleared))[100]).toBe(12)
})

test('the undo history is bounded', () => {
  expect(createRange(500).reduce(addUndoStep, createShadeMapping()).history).toHaveLength(20)
})

describe('a change of the compass correction', () => {
  const scanned = addFrame(createShadeMapping(), createObservation(100, 15))
  const drawn = drawLevelLine(
    drawLevelLine(scanned, 'skyline', 340, 350, 30),
    'overhang',
    200,
    210,
    50,
  )
  const corrected = correctMapping(drawn, { headingDeg: 25, pitchDeg: -2 })

  test('moves votes, drawn lines and overhangs, and leaves unknown azimuths unknown', () => {
    const { horizon, ceiling } = getMappedObstruction(corrected)
    expect([horizon[110], horizon[140], horizon[345], horizon[10]]).toEqual([-5, 13, -5, 28])
    expect([ceiling[205], ceiling[230]]).toEqual([90, 48])
  })

  test('stays in force after an undo', () => {
    const horizon = getHorizon(undoLastStep(corrected))
    expect([horizon[110], horizon[140], horizon[10]]).toEqual([-5, 13, 28])
  })
})

test("a rescan replaces only what it measured and keeps the site's marked trees", () => {
  const site = {
    horizon: new Array(360).fill(10),
    ceiling: new Array(360).fill(70),
    deciduous: new Array(360).fill(true),
  }
  const scanned = { ...createEmptyObstruction(), ceiling: new Array(360).fill(90).fill(45, 0, 1) }
  scanned.horizon[0] = 25
  const { horizon, ceiling, deciduous } = mergeObstructions(site, scanned)
  expect([horizon[0], horizon[1], ceiling[0], ceiling[1], deciduous[0]]).toEqual([
    25,
    10,
    45,
    70,
    true,
  ])
})
