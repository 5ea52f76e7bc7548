import { openSimulatedPhone } from './support/simulatedPhone'
import { drawOnSkyEditor } from './support/skyEditor'
import { traceNewSite } from './support/userSteps'

const SOUTHERN_SKY = { fromAzimuthDeg: 80, toAzimuthDeg: 280 }

let phone
afterEach(() => phone?.close())

async function readFebruaryHours() {
  await phone.tap('Sun hours')
  await phone.waitForText('hours a day in February')
  return Number((await phone.readText()).match(/([\d.]+)\s*hours a day in February/)[1])
}

async function drawWithTool(toolLabel, elevationDeg) {
  await phone.tap('Sky')
  await phone.tap(toolLabel)
  await drawOnSkyEditor(phone, { ...SOUTHERN_SKY, elevationDeg })
  await phone.tap('Done')
}

test('a gardener maps a hedge, marks it as bare in winter, adds a canopy and tries a trim', async () => {
  phone = await openSimulatedPhone()
  await traceNewSite(phone, { ...SOUTHERN_SKY, elevationDeg: 24 })
  const hedgeHours = await readFebruaryHours()

  await drawWithTool('Trees that lose their leaves', 10)
  const leaflessHours = await readFebruaryHours()
  expect(leaflessHours).toBeGreaterThan(hedgeHours + 2)

  await drawWithTool('Overhang', 26)
  expect(await readFebruaryHours()).toBeLessThan(leaflessHours - 1)

  await phone.tap('What if')
  await drawOnSkyEditor(phone, { ...SOUTHERN_SKY, elevationDeg: 5 })
  await phone.waitForText(/^\+[1-9]\sh/)
  expect(phone.errors).toEqual([])
})
