import { createRange } from '../../../utils/arrays'
import { getSunPath } from '../../../utils/astronomy/skyPaths'
import { createViewport } from '../../../utils/orientation/fieldOfView'
import { unprojectPoint } from '../../../utils/orientation/projection'
import {
  getPoseMatrix,
  getSeparationDeg,
  getVectorDirection,
} from '../../../utils/orientation/rotation'
import { createArcGeometry, getApparentDirection } from '../../../utils/overlay/arcGeometry'
import {
  createVertexList,
  projectPolygons,
  projectPolylines,
} from '../../../utils/overlay/pathProjection'
import {
  createCeilingGeometry,
  createSkylineGeometry,
} from '../../../utils/overlay/skylineGeometry'
import { createEmptyObstruction, createUnknownHorizon } from '../../../utils/shade/obstruction'
import { parsePathData } from '../../fixtures/pathData'
import {
  assertProperty,
  createPose,
  createRangeArbitrary,
  poseArbitrary,
} from '../../fixtures/poses'

const VIEWPORT = createViewport({ width: 390, height: 844 }, 26)
const { points: SUN_POINTS } = getSunPath({
  lat: 48,
  lon: 11,
  timeZone: 'Europe/Berlin',
  localDate: '2027-06-21',
})
const SUN_ARC = createArcGeometry(SUN_POINTS, createEmptyObstruction()).open

const isOnScreen = ({ x, y }) => x >= 0 && x <= 390 && y >= 0 && y <= 844
const getDirectionAt = (pose, { x, y }) =>
  getVectorDirection(unprojectPoint(getPoseMatrix(pose), VIEWPORT, x, y))
const projectLines = (pose, lines) =>
  parsePathData(projectPolylines(getPoseMatrix(pose), VIEWPORT, lines))

/** 21 points along each edge of `line`, where they are on screen. */
function sampleVisiblePoints(line) {
  return line
    .slice(1)
    .flatMap((to, index) =>
      createRange(21).map((step) => ({
        x: line[index].x + ((to.x - line[index].x) * step) / 20,
        y: line[index].y + ((to.y - line[index].y) * step) / 20,
      })),
    )
    .filter(isOnScreen)
}

function isInsidePolygon(polygon, { x, y }) {
  const crossings = polygon.filter((to, index) => {
    const from = polygon.at(index - 1)
    return (
      from.y > y !== to.y > y && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y)
    )
  })
  return crossings.length % 2 === 1
}

describe('Lines streak across the screen', () => {
  test('an arc that passes behind the camera ends at the edges of the screen', () => {
    const lines = projectLines(createPose(180, 60), SUN_ARC)
    expect(lines).toHaveLength(1)
    const [start, end] = [lines[0][0], lines[0].at(-1)]
    expect([start.x < 0, end.x > 390]).toEqual([true, true])
    expect(end.x - start.x).toBeLessThan(390 + 60)
  })

  test('for any pose, everything that is drawn lies on the arc', () => {
    const directions = SUN_POINTS.map(getApparentDirection)
    assertProperty(poseArbitrary, (pose) => {
      const points = projectLines(pose, SUN_ARC).flatMap(sampleVisiblePoints)
      const strayPoints = points.filter((point, index) => {
        if (index % 42 !== 0) return false
        const drawnDirection = getDirectionAt(pose, point)
        return directions.every((direction) => getSeparationDeg(direction, drawnDirection) > 1)
      })
      expect(strayPoints).toEqual([])
    })
  })

  test('an edge with one end behind the camera leaves the screen on the side of that end', () => {
    const line = createVertexList([createPose(180, 0), createPose(290, 0)])
    const [[start, end]] = projectLines(createPose(180, 0), [line])
    expect(start).toEqual({ x: 195, y: 422 })
    expect(end.x).toBeGreaterThan(390)
  })

  test('an arc behind the camera draws nothing', () => {
    expect(projectLines(createPose(0, 0), SUN_ARC)).toEqual([])
  })
})

describe('arcs', () => {
  test('are drawn at the apparent elevation, half a degree up at the horizon', () => {
    const [east, north, up] = SUN_ARC[0].coordinates
    const liftDeg = getVectorDirection([east, north, up]).elevationDeg - SUN_POINTS[0].elevationDeg
    expect(liftDeg).toBeGreaterThan(0.45)
    expect(liftDeg).toBeLessThan(0.7)
  })
})

describe('shade areas', () => {
  const getElevationDeg = (azimuthDeg) => 40 + 35 * Math.sin(((azimuthDeg % 360) * Math.PI) / 90)
  const profile = createRange(360).map(getElevationDeg)
  const screenArbitraries = [createRangeArbitrary(1, 389), createRangeArbitrary(1, 843)]

  test.each([
    ['a skyline fills what is below it', createSkylineGeometry(profile), -1],
    ['an overhang fills what is above it', createCeilingGeometry(profile), 1],
  ])('%s, for any pose', (_name, { fill }, sign) => {
    assertProperty(poseArbitrary, ...screenArbitraries, (pose, x, y) => {
      const { azimuthDeg, elevationDeg } = getDirectionAt(pose, { x, y })
      const marginDeg = sign * (elevationDeg - getElevationDeg(azimuthDeg))
      if (Math.abs(marginDeg) < 0.3 || Math.abs(elevationDeg) > 89.5) return
      const polygons = parsePathData(projectPolygons(getPoseMatrix(pose), VIEWPORT, fill))
      expect(polygons.some((polygon) => isInsidePolygon(polygon, { x, y }))).toBe(marginDeg > 0)
    })
  })

  test('a single measured azimuth is drawn 1° wide, and unknown ones not at all', () => {
    const horizon = createUnknownHorizon().fill(10, 180, 181)
    const pose = createPose(180, 10)
    const [line, ...otherLines] = projectLines(pose, createSkylineGeometry(horizon).outline)
    expect(otherLines).toEqual([])
    expect(line.map((point) => getDirectionAt(pose, point).azimuthDeg)).toEqual(
      [179.5, 180, 180.5].map((azimuthDeg) => expect.closeTo(azimuthDeg, 1)),
    )
  })
})
