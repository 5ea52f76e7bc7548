import { createWaterfrontHorizon } from '../../dev/demoSkylines'
import { createRange, sumValues } from '../../utils/arrays'
import { openSimulatedPhone } from './support/simulatedPhone'

const SWEEP_AZIMUTHS_DEG = createRange(11).map((index) => 60 + 24 * index)
const SUN_PATH_AZIMUTHS_DEG = createRange(241).map((index) => 60 + index)

let phone
afterEach(() => phone?.close())

async function readCoveragePct() {
  const ring = phone.find(phone.translate('scan.map.coverage'))
  return Number(await ring.getAttribute('aria-valuenow'))
}

function waitForCoverageAbove(coveragePct) {
  return phone.page.waitForFunction(
    (minPct) => Number(document.querySelector('[role=progressbar]').ariaValueNow) > minPct,
    coveragePct,
  )
}

async function readStoredSite() {
  const path = (await phone.listStoredFiles()).find((name) => name.endsWith('site.json'))
  return JSON.parse(await phone.readStoredText(path))
}

test('one turn in Map shade maps the skyline of a real panorama', async () => {
  phone = await openSimulatedPhone({ pose: { azimuthDeg: 60, elevationDeg: 18, rollDeg: 0 } })
  await phone.tap('New scan')
  await phone.waitForCamera()
  await phone.tap('Map shade')
  for (const azimuthDeg of SWEEP_AZIMUTHS_DEG) {
    const coveragePct = await readCoveragePct()
    await phone.setPose({ azimuthDeg })
    await waitForCoverageAbove(Math.min(coveragePct, 99))
  }
  await phone.waitForText(phone.translate('scan.map.done.title'))
  await phone.tap('Done')
  await phone.page.getByTestId('yearly-kwh').waitFor()
  await phone.reload()

  // The expected skyline is a coarse polygon, read off the panorama.
  const expectedHorizon = createWaterfrontHorizon()
  const { horizon } = (await readStoredSite()).obstruction
  const errorsDeg = SUN_PATH_AZIMUTHS_DEG.map((index) =>
    Math.abs(horizon[index] - expectedHorizon[index]),
  )
  expect(sumValues(errorsDeg) / errorsDeg.length).toBeLessThan(2.5)
  expect(phone.errors).toEqual([])
})
