import { getRoofOrientation } from '../../../utils/orientation/roofPlane'
import { getDeviceAngles } from '../../fakes/deviceAngles'
import { assertProperty, createPose, createRangeArbitrary } from '../../fixtures/poses'

const SOUTH_ROOF = { tiltDeg: expect.closeTo(30), azimuthDeg: expect.closeTo(180) }

describe.each(['ios', 'android'])('%s', (platform) => {
  // Face up on that roof, the rear camera looks into it: north, 60° below the horizon.
  test('Roof measurement depends on the grip: any turn in the plane reads 30°, facing 180°', () => {
    assertProperty(createRangeArbitrary(-180, 180), (gripDeg) => {
      const angles = getDeviceAngles(createPose(0, -60, gripDeg), platform)
      expect(getRoofOrientation(angles, platform, 0)).toEqual(SOUTH_ROOF)
    })
  })

  test('a phone held face down under a rafter reads the same roof', () => {
    const angles = getDeviceAngles(createPose(180, 60, 25), platform)
    expect(getRoofOrientation(angles, platform, 0)).toEqual(SOUTH_ROOF)
  })

  test('the facing is from true north', () => {
    const angles = getDeviceAngles(createPose(345, -60), platform)
    expect(getRoofOrientation(angles, platform, 15)).toEqual(SOUTH_ROOF)
  })
})
