import { createRange } from '../../../utils/arrays'
import { projectVector } from '../../../utils/orientation/projection'
import { getDirectionVector, getPoseMatrix } from '../../../utils/orientation/rotation'
import { projectSkyline } from '../../../utils/shade/skylineProjection'

const POSE = { azimuthDeg: 180, elevationDeg: 25, rollDeg: 0 }
const VIEWPORT = { width: 120, height: 160, focalLengthPx: 120 }

test('does not widen a wall that leans over the sky in a tilted frame', () => {
  const matrix = getPoseMatrix(POSE)
  const projectDirection = (azimuthDeg, elevationDeg) =>
    projectVector(matrix, VIEWPORT, getDirectionVector({ azimuthDeg, elevationDeg }))
  const corner = projectDirection(198, 35)
  const groundRow = projectDirection(196, 3).y
  const rows = createRange(VIEWPORT.width).map((x) => (x >= corner.x ? corner.y : groundRow))
  const votes = projectSkyline(rows, POSE, matrix, VIEWPORT)
  const getSkylineDeg = (index) => votes.find((vote) => vote.azimuthIndex === index).skylineDeg
  expect([getSkylineDeg(196), getSkylineDeg(200)]).toEqual([
    expect.closeTo(3, 0),
    expect.closeTo(35, -0.3),
  ])
})
