import { createRange } from '../../../utils/arrays'
import { getMoonPath } from '../../../utils/astronomy/skyPaths'
import { listMoonArcs, selectMoonArc } from '../../../utils/overlay/moonArcs'

const MUNICH = { lat: 48.137, lon: 11.575, timeZone: 'UTC' }
const SVALBARD = { lat: 78.2, lon: 15.6, timeZone: 'UTC' }

test.each(['2027-02-03', '2027-02-16', '2027-02-21'])(
  'each hour of %s selects the pass in progress or the next one',
  (localDate) => {
    const arcs = listMoonArcs(MUNICH, localDate)
    for (const hour of createRange(24)) {
      const date = new Date(`${localDate}T${String(hour).padStart(2, '0')}:00:00Z`)
      const riseErrorMs = selectMoonArc(arcs, date).rise.date - getMoonPath(date, MUNICH).rise.date
      expect(Math.abs(riseErrorMs)).toBeLessThan(60_000)
    }
  },
)

test('a moon that does not set has an arc through its position late in the day', () => {
  const date = new Date('2027-02-16T23:00:00Z')
  const { points, set } = selectMoonArc(listMoonArcs(SVALBARD, '2027-02-16'), date)
  expect([set, points[0].date < date, points.at(-1).date > date]).toEqual([null, true, true])
})

test('a moon that does not rise has an empty arc', () => {
  const date = new Date('2027-02-02T12:00:00Z')
  expect(selectMoonArc(listMoonArcs(SVALBARD, '2027-02-02'), date).points).toEqual([])
})
