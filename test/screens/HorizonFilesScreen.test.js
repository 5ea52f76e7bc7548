import { screen, waitFor } from '@testing-library/react-native'
import { parseHorizonFile } from '../../utils/shade/horizonFile'
import { createEmptyObstruction } from '../../utils/shade/obstruction'
import { createJaggedObstruction } from '../fixtures/sites'
import { pressControl } from '../support/controls'
import { renderHorizonFiles, waitForSharedFile } from '../support/exportScreens'

const WALL_FILE = { name: 'wall.hor', text: '-180 0\r\n-90 30\r\n0 10\r\n90 20\r\n' }

async function pickFile(services, file) {
  services.filePicker.setNextFile(file)
  await pressControl('Import a horizon file')
}

/** The site's skyline to the north, east, south and west, read through an export. */
async function readCardinalElevations(services) {
  await pressControl('PVGIS')
  const lines = (await waitForSharedFile(services)).text.split('\r\n')
  return [0, 90, 180, 270].map((azimuthDeg) => Number(lines[azimuthDeg]))
}

test.each([
  ['PVGIS', 'Garage roof pvgis.txt', 'text'],
  ['PV*SOL', 'Garage roof pvsol.hor', 'data'],
  ['PVsyst', 'Garage roof pvsyst.csv', 'csv'],
])('shares the skyline for %s', async (toolName, name, type) => {
  const { services, site } = await renderHorizonFiles({ obstruction: createJaggedObstruction() })
  await pressControl(toolName)
  const file = await waitForSharedFile(services)
  expect(file).toMatchObject({ name, type })
  expect(parseHorizonFile(file.text).horizon).toEqual(site.obstruction.horizon)
})

test('shares the monthly figures', async () => {
  const { services } = await renderHorizonFiles()
  await pressControl('Monthly figures')
  expect(await waitForSharedFile(services)).toMatchObject({
    name: 'Garage roof monthly.csv',
    text: expect.stringContaining('Garage roof,December,'),
  })
})

test('offers no horizon file of an unscanned site', async () => {
  await renderHorizonFiles({ obstruction: createEmptyObstruction() })
  expect(screen.getByRole('button', { name: 'PVGIS' })).toBeDisabled()
})

test('says when the file cannot be stored', async () => {
  const { services } = await renderHorizonFiles()
  services.cacheFiles.failWhen(({ uri }) => uri.includes('exports/'))
  await pressControl('PVGIS')
  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen()
})

test('imports a file on confirmation', async () => {
  const { services } = await renderHorizonFiles()
  await pickFile(services, WALL_FILE)
  await pressControl('Use this skyline')
  expect(await readCardinalElevations(services)).toEqual([0, 30, 10, 20])
})

test('changes nothing when the preview is closed', async () => {
  const { services } = await renderHorizonFiles()
  await pickFile(services, WALL_FILE)
  await pressControl('Close')
  expect(await readCardinalElevations(services)).toEqual([0, 0, 0, 0])
})

test('undoes an import', async () => {
  const { services } = await renderHorizonFiles()
  await pickFile(services, WALL_FILE)
  await pressControl('Use this skyline')
  await pressControl('Undo')
  expect(await readCardinalElevations(services)).toEqual([0, 0, 0, 0])
})

test('asks for the origin of an ambiguous file, and keeps the azimuths it does not cover', async () => {
  const obstruction = { ...createEmptyObstruction(), horizon: new Array(360).fill(7) }
  const { services } = await renderHorizonFiles({ obstruction })
  await pickFile(services, { name: 'half.csv', text: '0;5\n90;30\n180;10' })

  expect(await screen.findByRole('button', { name: 'Use this skyline' })).toBeDisabled()
  await pressControl('0° is south', 'radio')
  await pressControl('Use this skyline')
  expect(await readCardinalElevations(services)).toEqual([10, 7, 5, 30])
})

test('reads a Latin-1 file', async () => {
  const { services } = await renderHorizonFiles()
  const bytes = Uint8Array.from(
    Buffer.from('Azimut;Höhe\n0°;1°\n90°;2°\n180°;3°\n270°;4°', 'latin1'),
  )
  await pickFile(services, { name: 'horizont.csv', bytes })
  await pressControl('Use this skyline')
  expect(await readCardinalElevations(services)).toEqual([1, 2, 3, 4])
})

test.each([
  ['0;5\n90;3O\n270;8', 'Line 2: “3O” is not a number.'],
  ['10\n'.repeat(400_000), /larger than 1 MB/],
])('names the cause of invalid file %#, and removes its copy', async (text, expectedMessage) => {
  const { services } = await renderHorizonFiles()
  await pickFile(services, { name: 'survey.csv', text })
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  await waitFor(async () => expect(await services.cacheFiles.listAllFiles()).toEqual([]))
})
