import { openSimulatedPhone } from './support/simulatedPhone'

const DRAG_START = { x: 340, y: 300 }
const DRAG_END = { x: 50, y: 300 }

let phone
afterEach(() => phone?.close())

async function readHeadingDeg() {
  return Number((await phone.readText()).match(/(\d+)°\s[NESW]{1,2}\b/)[1])
}

test('panning over a panorama and tapping Done gives "Site 1", which survives a reload', async () => {
  phone = await openSimulatedPhone({ pose: { azimuthDeg: 130, elevationDeg: 24, rollDeg: 0 } })
  await phone.tap('New scan')
  await phone.waitForCamera()
  await phone.tap('Map shade')
  await phone.tap('Trace')
  await phone.tap('Start tracing')
  for (let count = 0; count < 3; count += 1) await phone.drag(DRAG_START, DRAG_END, 6)
  await phone.waitForText(/^2\d\d°\sS/)
  await phone.tap('Pause tracing')

  expect(await readHeadingDeg()).toBeGreaterThan(200)
  // At 24°, the traced line stands above the December sun.
  expect(await phone.page.getByTestId('decemberArc-blocked').getAttribute('d')).toMatch(/L/)

  await phone.tap('Done')
  const yearlyText = await phone.page.getByTestId('yearly-kwh').innerText()
  const [figure] = yearlyText.match(/[\d,]+/)
  expect(Number(figure.replace(',', ''))).toBeGreaterThan(3500)
  expect(Number(figure.replace(',', ''))).toBeLessThan(6500)
  await phone.waitForText('Site 1')

  await phone.reload()
  await phone.tap('Site 1')
  expect(await phone.page.getByTestId('yearly-kwh').innerText()).toBe(yearlyText)
  expect(phone.errors).toEqual([])
})
