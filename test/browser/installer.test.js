import { readPdfPages } from './support/pdfPages'
import { openSimulatedPhone } from './support/simulatedPhone'
import { traceNewSite } from './support/userSteps'

let phone
afterEach(() => phone?.close())

async function enterCompanyName() {
  await phone.tap('Settings')
  await phone.tap('Company details')
  await phone.fill('Company name', 'Roof & Sun')
  await phone.tap('Back')
  await phone.tap('Back')
}

async function enterCustomer() {
  await phone.tap('Customer and notes')
  await phone.fill('Customer', 'Customer 12')
  await phone.fill('Address', 'Am Mühlbach 3')
  await phone.tap('Back')
}

async function receiveFileAndReturn(screenLabel, shareLabel) {
  await phone.tap(screenLabel)
  const file = await phone.receiveFile(shareLabel)
  await phone.tap('Back')
  return file
}

test('an installer surveys a roof, hands on a PDF and a horizon, and moves to a new phone', async () => {
  phone = await openSimulatedPhone({ isPro: true })
  await enterCompanyName()
  await traceNewSite(phone, { fromAzimuthDeg: 40, toAzimuthDeg: 320, elevationDeg: 20 })
  await enterCustomer()

  const pages = readPdfPages((await receiveFileAndReturn('Export report', 'Share PDF')).bytes)
  expect(pages).toHaveLength(2)
  expect(pages[0].text).toMatch(/Roof & Sun.*Customer 12.*TSRF/s)

  await phone.tap('Sky')
  const horizonFile = await receiveFileAndReturn('Import or export a horizon', 'PV*SOL')
  const [, southElevationText] = horizonFile.bytes.toString().match(/^0 ([\d.]+)/m)
  expect(Number(southElevationText)).toBeCloseTo(20, 0)

  await phone.tap('Back')
  await phone.tap('Settings')
  const backup = await receiveFileAndReturn('Back up and restore', 'Create backup')
  expect(phone.errors).toEqual([])
  await phone.close()

  phone = await openSimulatedPhone()
  await phone.tap('Settings')
  await phone.tap('Back up and restore')
  await phone.pickFile(phone.translate('backup.restore.action'), backup)
  await phone.waitForText(phone.translate('backup.restore.doneTitle'))
  await phone.reload()
  await phone.tap('Search sites')
  await phone.fill('Search sites', 'muhlbach')

  expect(await phone.readText()).toMatch(/Site 1\s+Customer 12/)
}, 240_000)
