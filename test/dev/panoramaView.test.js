import { renderPanoramaView } from '../../dev/simulator/panoramaView'
import { unprojectPoint } from '../../utils/orientation/projection'
import { getPoseMatrix, getVectorDirection } from '../../utils/orientation/rotation'
import { createImage } from '../fixtures/skylineFrames'

// Red is half the azimuth and green the zenith angle, in degrees.
const panorama = createImage((x, y) => [(x + 0.5) / 2, y + 0.5, 0], { width: 360, height: 180 })
const viewport = { width: 30, height: 40, focalLengthPx: 30 }

test.each([
  { azimuthDeg: 180, elevationDeg: 0, rollDeg: 0 },
  { azimuthDeg: 75, elevationDeg: 35, rollDeg: 20 },
])(
  'the top left pixel of a view from %j shows the direction that the app projects there',
  (pose) => {
    const { data } = renderPanoramaView({ panorama, pose, viewport })
    const expected = getVectorDirection(unprojectPoint(getPoseMatrix(pose), viewport, 0.5, 0.5))
    expect(Math.abs(2 * data[0] - expected.azimuthDeg)).toBeLessThan(2)
    expect(Math.abs(90 - data[1] - expected.elevationDeg)).toBeLessThan(1.1)
  },
)
