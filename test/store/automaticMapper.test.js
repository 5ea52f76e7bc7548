import { createAutomaticMapper } from '../../store/automaticMapper'
import { createSkylineFrame } from '../fixtures/skylineFrames'

const POSE = { azimuthDeg: 180, elevationDeg: 15, rollDeg: 0 }
const FRAME_BYTES = createSkylineFrame(POSE, () => 20)
const CAPTURE_MS = 400
const DOWNSCALE_MS = 200

const waitForTimeout = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs))

/** `getPoseAt(seconds)` is the phone's movement. `getBytes()` may throw. */
function startMapper({ getPoseAt = () => POSE, getBytes = () => FRAME_BYTES } = {}) {
  const startMs = Date.now()
  const log = { observations: [], rejections: [], captureCount: 0, maxInFlightCount: 0 }
  let inFlightCount = 0
  async function captureFrame({ onCaptured }) {
    log.captureCount++
    log.maxInFlightCount = Math.max(log.maxInFlightCount, ++inFlightCount)
    await waitForTimeout(CAPTURE_MS)
    onCaptured()
    await waitForTimeout(DOWNSCALE_MS)
    inFlightCount--
    return { jpegBytes: getBytes() }
  }
  const mapper = createAutomaticMapper({
    camera: { captureFrame },
    getPose: () => getPoseAt((Date.now() - startMs) / 1000),
    getSunDirection: () => null,
    getFocalLength35Mm: () => null,
    onObservation: (observation) => log.observations.push(observation),
    onRejection: (reason) => log.rejections.push(reason),
  })
  mapper.start()
  return { mapper, log }
}

async function runMapper(options, durationMs = 1000) {
  const { mapper, log } = startMapper(options)
  await jest.advanceTimersByTimeAsync(durationMs)
  mapper.stop()
  return log
}

const createTurn = (rateDeg) => (seconds) => ({ ...POSE, azimuthDeg: 180 + rateDeg * seconds })

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('createAutomaticMapper', () => {
  test('reports the skyline that a still phone sees', async () => {
    const { observations } = await runMapper()
    const vote = observations[0].votes.find(({ azimuthIndex }) => azimuthIndex === 180)
    expect(Math.abs(vote.skylineDeg - 20)).toBeLessThan(1)
  })

  test('lets a slow turn with hand tremor through', async () => {
    const getPoseAt = (seconds) => ({
      azimuthDeg: 180 + 14 * seconds + 0.5 * Math.sin(50 * seconds),
      elevationDeg: 15 + 1.5 * Math.sin(4 * seconds),
      rollDeg: 5 * Math.sin(2 * seconds),
    })
    const { observations, rejections } = await runMapper({ getPoseAt }, 5000)
    expect([observations.length, rejections]).toEqual([5, []])
  })

  test('attributes to a frame the middle of its capture, plus the lag of the smoothing', async () => {
    const { observations } = await runMapper({ getPoseAt: createTurn(10) })
    expect(observations[0].pose.azimuthDeg).toBeCloseTo(180 + 10 * (0.25 + 0.2 + 0.08))
  })

  test('starts no capture during a fast turn', async () => {
    const log = await runMapper({ getPoseAt: createTurn(45) })
    expect([log.captureCount, log.rejections[0]]).toEqual([0, 'moved'])
  })

  test('discards a frame when the phone moves during the capture', async () => {
    const log = await runMapper({
      getPoseAt: (seconds) => ({ ...POSE, elevationDeg: seconds < 0.4 ? 15 : 21 }),
    })
    expect(log).toMatchObject({ observations: [], rejections: ['moved'] })
  })

  test('keeps a frame when the phone moves only during the downscale', async () => {
    const log = await runMapper({
      getPoseAt: (seconds) => ({ ...POSE, azimuthDeg: seconds < 0.7 ? 180 : 220 }),
    })
    expect(log.observations).toHaveLength(1)
  })

  test('starts no capture with the phone on its side', async () => {
    const log = await runMapper({ getPoseAt: () => ({ ...POSE, rollDeg: -80 }) })
    expect([log.captureCount, log.rejections[0]]).toEqual([0, 'rolled'])
  })

  test('waits silently for the first sensor sample', async () => {
    expect(await runMapper({ getPoseAt: () => null })).toMatchObject({
      captureCount: 0,
      rejections: [],
    })
  })

  test('goes on after a failed capture and an unreadable frame', async () => {
    const getBytes = jest
      .fn(() => FRAME_BYTES)
      .mockImplementationOnce(() => {
        throw new Error('Capture timed out')
      })
      .mockReturnValueOnce(new Uint8Array([1, 2, 3]))
    const log = await runMapper({ getBytes }, 3000)
    expect([log.rejections, log.observations.length]).toEqual([
      ['captureFailed', 'captureFailed'],
      1,
    ])
  })

  test('reports nothing after stop, and leaves no timer', async () => {
    const log = await runMapper({}, 500)
    await jest.advanceTimersByTimeAsync(2000)
    expect(log).toMatchObject({ captureCount: 1, observations: [], rejections: [] })
    expect(jest.getTimerCount()).toBe(0)
  })

  test('keeps one capture in flight across a restart', async () => {
    const { mapper, log } = startMapper()
    await jest.advanceTimersByTimeAsync(300)
    mapper.stop()
    mapper.start()
    mapper.start()
    await jest.advanceTimersByTimeAsync(1500)
    mapper.stop()
    expect([log.maxInFlightCount, log.observations.length]).toEqual([1, 1])
  })
})
