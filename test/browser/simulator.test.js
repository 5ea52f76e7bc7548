import jpeg from 'jpeg-js'
import { getCameraPose } from '../../utils/orientation/cameraPose'
import { getMagneticField } from '../../utils/orientation/declination'
import { openSimulatedPhone } from './support/simulatedPhone'

const SEATTLE = { lat: 47.606, lon: -122.332 }
let phone

afterEach(() => phone?.close())

async function openScan(options) {
  phone = await openSimulatedPhone(options)
  await phone.tap('New scan')
  await phone.waitForCamera()
}

async function readMagneticPose(platform) {
  const angles = await phone.page.evaluate(
    () => new Promise((resolve) => window.sunsillSimulator.services.motion.subscribe(resolve)),
  )
  return getCameraPose(angles, platform)
}

test.each(['ios', 'android'])('the %s sensor reports magnetic north', async (platform) => {
  phone = await openSimulatedPhone({ platform, location: SEATTLE, pose: { azimuthDeg: 200 } })
  const { declinationDeg } = getMagneticField(SEATTLE, new Date('2027-02-20'))
  expect((await readMagneticPose(platform)).azimuthDeg).toBeCloseTo(200 - declinationDeg, 1)
})

test('dragging the picture to the left turns the phone to the right', async () => {
  await openScan()
  const startPose = await readMagneticPose('ios')
  await phone.drag({ x: 300, y: 350 }, { x: 100, y: 350 })
  const endPose = await readMagneticPose('ios')
  expect(endPose.azimuthDeg - startPose.azimuthDeg).toBeCloseTo(18, 0)
})

test.each([
  ['ios', 74],
  ['android', 120],
])('a frame on %s is a JPEG %d pixels wide', async (platform, width) => {
  await openScan({ platform })
  const bytes = await phone.page.evaluate(() =>
    window.sunsillSimulator.services.camera
      .captureFrame()
      .then((frame) => Array.from(frame.jpegBytes)),
  )
  expect(jpeg.decode(Uint8Array.from(bytes))).toMatchObject({ width, height: 160 })
})

test('files survive a reload', async () => {
  phone = await openSimulatedPhone()
  await phone.page.evaluate(() => window.sunsillSimulator.services.files.writeText('a/b', 'kept'))
  await phone.reload()
  expect(await phone.readStoredText('a/b')).toBe('kept')
})

test('fontScale enlarges text', async () => {
  phone = await openSimulatedPhone({ fontScale: 1.3 })
  const title = phone.page.getByText('Sunsill', { exact: true }).last()
  expect(await title.evaluate((element) => window.getComputedStyle(element).fontSize)).toBe('39px')
})
