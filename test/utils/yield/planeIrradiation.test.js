// The closed forms in beam.js and skyView.js, against direct summation over the sky.

import * as fc from 'fast-check'
import { toRadians } from '../../../utils/angles'
import { createRange, sumValues } from '../../../utils/arrays'
import { getDirectionVector } from '../../../utils/orientation/rotation'
import { getSunTransmittance } from '../../../utils/shade/obstruction'
import { createBeamDay, getEquatorialNormal, sumBeam } from '../../../utils/yield/beam'
import { getSampleDays, SAMPLE_HOURS } from '../../../utils/yield/irradiance'
import { createSkyRegions, getViewFactor } from '../../../utils/yield/skyView'
import { obstructionArbitrary } from '../../fixtures/obstructions'

const normalArbitrary = fc
  .record({ elevationDeg: fc.integer({ min: 0, max: 90 }), azimuthDeg: fc.nat(359) })
  .map((direction) => {
    const [east, north, up] = getDirectionVector(direction)
    return { east, north, up, azimuthDeg: direction.azimuthDeg }
  })

function getReceivedShare(normal, obstruction, azimuthDeg, elevationDeg) {
  const [east, north, up] = getDirectionVector({ azimuthDeg, elevationDeg })
  const cosIncidence = normal.east * east + normal.north * north + normal.up * up
  return Math.max(0, cosIncidence) * getSunTransmittance(obstruction, azimuthDeg, elevationDeg)
}

test('prefix sums equal the sum of the beam over all steps', () => {
  const inputs = [fc.integer({ min: -90, max: 90 }), fc.nat(11), normalArbitrary]
  fc.assert(
    fc.property(...inputs, obstructionArbitrary, (lat, monthIndex, normal, obstruction) => {
      const [day] = getSampleDays(lat)[monthIndex]
      const stepBeams = day.typicalDni.map(
        (dni, index) =>
          dni *
          getReceivedShare(normal, obstruction, day.azimuthsDeg[index], day.elevationsDeg[index]),
      )
      const beamDay = createBeamDay(day, day.typicalDni, obstruction, false)
      const beamKWh = sumBeam([beamDay], getEquatorialNormal(normal, lat))
      expect(beamKWh).toBeCloseTo(sumValues(stepBeams) * SAMPLE_HOURS, 5)
    }),
    { seed: 2, numRuns: 300 },
  )
})

test('the view factor equals the integral over the visible sky', () => {
  fc.assert(
    fc.property(normalArbitrary, obstructionArbitrary, (normal, obstruction) => {
      const cellShares = createRange(360 * 90).map((index) => {
        const elevationDeg = (index % 90) + 0.5
        const share = getReceivedShare(normal, obstruction, Math.floor(index / 90), elevationDeg)
        return (share * Math.cos(toRadians(elevationDeg)) * toRadians(1) ** 2) / Math.PI
      })
      const viewFactor = getViewFactor(createSkyRegions(obstruction).openRegion, normal)
      expect(viewFactor).toBeCloseTo(sumValues(cellShares), 3)
    }),
    { seed: 3, numRuns: 15 },
  )
})
