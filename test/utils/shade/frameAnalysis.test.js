import { getAzimuthDifference } from '../../../utils/angles'
import { analyzeFrameInSteps } from '../../../utils/shade/frameAnalysis'
import { runAllSteps } from '../../../utils/shade/skylineDetection'
import {
  createImage,
  createSkylineFrame,
  encodeImage,
  getBlueSkyColor,
  getFoliageColor,
} from '../../fixtures/skylineFrames'

const POSE = { azimuthDeg: 180, elevationDeg: 15, rollDeg: 0 }

function analyzeFrame(jpegBytes, overrides) {
  return runAllSteps(
    analyzeFrameInSteps({
      jpegBytes,
      pose: POSE,
      focalLength35Mm: null,
      sunDirection: null,
      ...overrides,
    }),
  )
}

function getVote({ observation }, azimuthIndex = 180) {
  return observation.votes.find((vote) => vote.azimuthIndex === azimuthIndex)
}

/** Vertical stripes whose edges are `edgeWidthPx` wide. */
function createStripes(edgeWidthPx) {
  return encodeImage(
    createImage((x) => {
      const share = Math.min(1, Math.max(0, 0.5 + (Math.abs((x % 26) - 13) - 6.5) / edgeWidthPx))
      return [0, 1, 2].map(() => 40 + 180 * share)
    }),
  )
}

describe('analyzeFrameInSteps', () => {
  test.each([
    ['level', { azimuthDeg: 90, elevationDeg: 0, rollDeg: 0 }],
    ['tilted and rolled', { azimuthDeg: 200, elevationDeg: 30, rollDeg: 15 }],
    ['facing north', { azimuthDeg: 358, elevationDeg: 10, rollDeg: -8 }],
  ])('projects a sloping skyline to within 1° with the camera %s', (_name, pose) => {
    const getSkylineDeg = (azimuthDeg) =>
      18 + 0.2 * getAzimuthDifference(azimuthDeg, pose.azimuthDeg)
    const result = analyzeFrame(createSkylineFrame(pose, getSkylineDeg), { pose })
    for (const offsetDeg of [-15, 0, 15]) {
      const azimuthIndex = (pose.azimuthDeg + offsetDeg) % 360
      expect(
        Math.abs(getVote(result, azimuthIndex).skylineDeg - getSkylineDeg(azimuthIndex)),
      ).toBeLessThan(1)
    }
  })

  test('covers 34° of azimuth with the narrow frame of iOS', () => {
    const jpegBytes = encodeImage(createImage(getBlueSkyColor, { width: 74, height: 160 }))
    const { observation } = analyzeFrame(jpegBytes, { pose: { ...POSE, elevationDeg: 0 } })
    expect(observation.votes).toHaveLength(35)
  })

  test('votes for the top of the frame when it shows no sky', () => {
    const vote = getVote(analyzeFrame(createSkylineFrame(POSE, () => 80)))
    expect(vote.skylineDeg).toBe(vote.topDeg)
  })

  test('votes for the bottom of the frame when it shows only sky', () => {
    const pose = { ...POSE, elevationDeg: 50 }
    const vote = getVote(
      analyzeFrame(
        createSkylineFrame(pose, () => 5),
        { pose },
      ),
    )
    expect(vote.skylineDeg).toBe(vote.bottomDeg)
  })

  test('does not let sky-coloured water lower the skyline below the horizontal', () => {
    const vote = getVote(analyzeFrame(encodeImage(createImage(getBlueSkyColor))))
    expect(Math.abs(vote.skylineDeg)).toBeLessThan(3)
  })

  test("takes a hard white disc at the sun's position for sky", () => {
    const getColor = (x, y) => {
      if (y >= 100) return getFoliageColor(x, y)
      return Math.hypot(x - 60, y - 80) < 16 ? [255, 255, 255] : [50, 95, 170]
    }
    const result = analyzeFrame(encodeImage(createImage(getColor)), { sunDirection: POSE })
    expect(getVote(result).skylineDeg).toBeLessThan(9)
  })

  test('rejects a frame taken at night', () => {
    const getColor = (x, y) => (Math.hypot(x - 30, y - 90) < 4 ? [255, 240, 200] : [22, 24, 38])
    expect(analyzeFrame(encodeImage(createImage(getColor)))).toEqual({ rejection: 'tooDark' })
  })

  test("rejects a town's glow only when the sun is down", () => {
    const jpegBytes = encodeImage(
      createImage((_x, y) => (y > 90 && y < 110 ? [110, 100, 90] : [40, 40, 45])),
    )
    const getRejection = (elevationDeg) =>
      analyzeFrame(jpegBytes, { sunDirection: { azimuthDeg: 0, elevationDeg } }).rejection
    expect([getRejection(20), getRejection(-20)]).toEqual([undefined, 'tooDark'])
  })

  test('rejects a frame that is blurred by a turn', () => {
    expect(analyzeFrame(createStripes(9))).toEqual({ rejection: 'blurred' })
  })

  test('accepts the same frame when it is sharp', () => {
    expect(analyzeFrame(createStripes(1))).toHaveProperty('observation')
  })
})
