import { createViewport } from '../../../utils/orientation/fieldOfView'
import { getDirectionVector, getPoseMatrix } from '../../../utils/orientation/rotation'
import { getEdgePointer, getLabelPosition } from '../../../utils/overlay/placement'
import { createPose } from '../../fixtures/poses'

const VIEWPORT = createViewport({ width: 400, height: 800 }, 26)
const MATRIX = getPoseMatrix(createPose(180, 0))
const BOUNDS = { left: 0, right: 400, top: 166, bottom: 634 }

const getVector = (azimuthDeg, elevationDeg) => getDirectionVector({ azimuthDeg, elevationDeg })

test.each([
  ['to the right', 220, 0, { x: 366, y: 400, angleDeg: 0 }],
  ['above', 180, 60, { x: 200, y: 200, angleDeg: -90 }],
  ['behind the right shoulder', 320, 0, { x: 366, y: 400, angleDeg: 0 }],
  ['under the bottom panel', 180, -25, { x: 200, y: 600, angleDeg: 90 }],
])('the pointer to a body %s is on that edge', (_name, azimuthDeg, elevationDeg, expected) => {
  expect(getEdgePointer(MATRIX, VIEWPORT, BOUNDS, getVector(azimuthDeg, elevationDeg))).toEqual({
    x: expect.closeTo(expected.x),
    y: expect.closeTo(expected.y),
    angleDeg: expect.closeTo(expected.angleDeg),
  })
})

test('a body in view has no pointer', () => {
  expect(getEdgePointer(MATRIX, VIEWPORT, BOUNDS, getVector(185, 5))).toBeNull()
})

test('a label is placed while part of it can be seen', () => {
  expect(getLabelPosition(MATRIX, VIEWPORT, getVector(200, 0)).x).toBeGreaterThan(400)
  expect(getLabelPosition(MATRIX, VIEWPORT, getVector(230, 0))).toBeNull()
})
