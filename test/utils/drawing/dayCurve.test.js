import * as fc from 'fast-check'
import { colors } from '../../../components/theme'
import { computeLightDay } from '../../../utils/astronomy/lightDay'
import { getLocalDate } from '../../../utils/astronomy/localTime'
import { createCompactDayCurve, createDayCurve } from '../../../utils/drawing/dayCurve'
import { createLightStrip } from '../../../utils/drawing/lightStrip'
import { createMoonDisc } from '../../../utils/drawing/moonDisc'
import { createJaggedObstruction } from '../../fixtures/sites'

const OPTIONS = {
  width: 300,
  height: 100,
  palette: colors,
  translate: (key) => key,
  formatter: { formatTime: () => '12:00' },
}
const dates = fc.date({
  min: new Date('2025-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
})

function computeDay(lat, now, obstruction) {
  const location = { lat, lon: 10, timeZone: 'Europe/Berlin' }
  return computeLightDay({ location, localDate: getLocalDate(now, location.timeZone), obstruction })
}

test('the marker is inside the drawing at any latitude and time', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -90, max: 90 }),
      dates,
      fc.constantFrom(createDayCurve, createCompactDayCurve),
      (lat, now, createCurve) => {
        const { shapes } = createCurve({ ...OPTIONS, day: computeDay(lat, now), now })
        const { cx, cy, r: radius } = shapes.findLast(({ type }) => type === 'circle')
        expect(Math.min(cx, cy, OPTIONS.width - cx, OPTIONS.height - cy)).toBeGreaterThanOrEqual(
          radius,
        )
      },
    ),
    { seed: 4 },
  )
})

test('another day has no marker', () => {
  const day = computeDay(48, new Date('2027-02-20'))
  const { shapes } = createDayCurve({ ...OPTIONS, day, now: new Date('2027-02-22') })
  expect(shapes.filter(({ type }) => type === 'circle')).toEqual([])
})

test('the blocked part of the curve is red and dashed', () => {
  const now = new Date('2027-02-20')
  const { shapes } = createDayCurve({
    ...OPTIONS,
    day: computeDay(48, now, createJaggedObstruction()),
    now,
  })
  expect(shapes).toContainEqual(
    expect.objectContaining({ stroke: colors.blocked, strokeDasharray: expect.any(String) }),
  )
})

test('the stops of the light strip ascend from 0 to 1', () => {
  fc.assert(
    fc.property(fc.integer({ min: -90, max: 90 }), dates, (lat, now) => {
      const { definitions } = createLightStrip({
        ...OPTIONS,
        periods: computeDay(lat, now).periods,
      })
      const offsets = [0, ...definitions[0].children.map(({ offset }) => offset), 1]
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second))
    }),
    { seed: 5 },
  )
})

// Sweep flag 1 is clockwise: from the top it passes the right side, and from the bottom the left.
test.each([
  [0.25, 'right', 'A10 10 0 0 1 10.5 20.5A5.00 10 0 0 0'],
  [0.75, 'right', 'A10 10 0 0 1 10.5 20.5A5.00 10 0 0 1'],
  [0.25, 'left', 'A10 10 0 0 0 10.5 20.5A5.00 10 0 0 1'],
])(
  'a moon with fraction %d lit on the %s has the arcs %s',
  (illuminatedFraction, litSide, expectedArcs) => {
    const { shapes } = createMoonDisc({
      phase: { illuminatedFraction, litSide },
      size: 21,
      palette: colors,
    })
    expect(shapes[1].d).toContain(expectedArcs)
  },
)
