import { openSimulatedPhone } from './support/simulatedPhone'
import { readYearlyKWh, traceNewSite } from './support/userSteps'

let phone
afterEach(() => phone?.close())

test('a homeowner scans an east-west roof, measures it and checks a quote', async () => {
  phone = await openSimulatedPhone()
  await traceNewSite(phone, { fromAzimuthDeg: 40, toAzimuthDeg: 320, elevationDeg: 6 })
  const southKWh = await readYearlyKWh(phone)

  await phone.tap('Measure the roof')
  await phone.setPose({ azimuthDeg: 270, elevationDeg: -55, rollDeg: 0 })
  await phone.waitForText(/^90°\sE$/)
  await phone.tap('Use these angles')
  await phone.fill('System size', '2,5')
  await phone.tap('Roof faces')
  await phone.tap('Add a roof face')
  await phone.waitForText(/^270°\sW$/)
  await phone.tap('Back')
  const eastWestKWh = await readYearlyKWh(phone)

  // The quote assumes that all 5 kWp face south.
  await phone.tap('Check a quote')
  await phone.fill('Quoted energy a year', String(southKWh))
  await phone.fill('Total price', '9 000')
  await phone.waitForText('The quote looks too high')

  expect(eastWestKWh / southKWh).toBeCloseTo(0.8, 1)
  expect(await phone.readText()).toMatch(/Cost per kWp\s+€1,800\s+Pays back in\s+\d+\.\d years/)
  expect(phone.errors).toEqual([])
})
