import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import { applyLoweringStroke, applyStroke } from '../../../utils/shade/strokes'

const empty = createEmptyObstruction()
const createDirection = (azimuthDeg, elevationDeg) => ({ azimuthDeg, elevationDeg })

test('a stroke interpolates the azimuths between its ends', () => {
  const { horizon } = applyStroke(
    empty,
    'skyline',
    createDirection(10, 10),
    createDirection(12, 20),
  )
  expect(horizon.slice(9, 14)).toEqual([-5, 10, 15, 20, -5])
})

test('a stroke across north takes the short way', () => {
  const { horizon } = applyStroke(empty, 'skyline', createDirection(1, 8), createDirection(359, 8))
  expect([horizon[359], horizon[0], horizon[1], horizon[180]]).toEqual([8, 8, 8, -5])
})

test('the first overhang stroke leaves the other azimuths open', () => {
  const point = createDirection(180, 40)
  expect(applyStroke(empty, 'overhang', point, point).ceiling.slice(179, 182)).toEqual([90, 40, 90])
})

test('erasing the last marked tree removes the layer', () => {
  const point = createDirection(180, 10)
  const marked = applyStroke(empty, 'trees', point, point)
  expect(applyStroke(marked, 'eraseTrees', point, point).deciduous).toBeNull()
})

test('a lowering stroke neither raises the skyline nor fills unknown sky', () => {
  const scannedHorizon = [30, 5, ...empty.horizon.slice(2)]
  const { horizon } = applyLoweringStroke(
    { ...empty, horizon: scannedHorizon },
    scannedHorizon,
    createDirection(0, 12),
    createDirection(2, 12),
  )
  expect(horizon.slice(0, 3)).toEqual([12, 5, -5])
})
