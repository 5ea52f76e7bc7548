import { fireEvent, screen } from '@testing-library/react-native'
import { createPolarProjection } from '../../utils/drawing/polarProjection'
import { createEmptyObstruction } from '../../utils/shade/obstruction'
import { pressControl } from '../support/controls'
import { readYearlyKWh, renderReport } from '../support/siteReport'
import { readSavedSite } from '../support/storedSites'
import { dragFinger } from '../support/touch'

const EDITOR_SIZE = 340
const obstruction = { ...createEmptyObstruction(), horizon: new Array(360).fill(35) }

async function openTool(tabName, toolName) {
  const { services, site } = await renderReport({ obstruction })
  const yearlyKWh = readYearlyKWh()
  await pressControl(tabName, 'tab')
  await pressControl(toolName)
  const layout = { width: EDITOR_SIZE, height: EDITOR_SIZE }
  fireEvent(screen.getByTestId('editor-stage'), 'layout', { nativeEvent: { layout } })
  return { services, site, yearlyKWh }
}

function drawAcrossSouth(elevationDeg) {
  const { projectDirection } = createPolarProjection({ size: EDITOR_SIZE, hasLabels: true })
  const points = [120, 240].map((azimuthDeg) => projectDirection({ azimuthDeg, elevationDeg }))
  dragFinger(screen.getByTestId('sky-editor'), ...points)
  fireEvent(screen.getByTestId('sky-editor'), 'responderRelease')
}

async function readYieldAfterDone() {
  await pressControl('Done')
  await pressControl('Yield', 'tab')
  return readYearlyKWh()
}

test('a drawn skyline is saved', async () => {
  const { services } = await openTool('Sky', 'Edit the skyline')

  drawAcrossSouth(12)

  expect((await readSavedSite(services)).obstruction.horizon.slice(119, 121)).toEqual([35, 12])
})

test('a drawn overhang lowers the yield', async () => {
  const { yearlyKWh } = await openTool('Sky', 'Overhang')

  drawAcrossSouth(50)

  expect(await readYieldAfterDone()).toBeLessThan(0.8 * yearlyKWh)
})

test('marking trees as deciduous raises the yield', async () => {
  const { yearlyKWh } = await openTool('Sky', 'Trees that lose their leaves')

  drawAcrossSouth(20)

  expect(await readYieldAfterDone()).toBeGreaterThan(yearlyKWh)
})

test('undo takes the last stroke back', async () => {
  const { services } = await openTool('Sky', 'Overhang')
  drawAcrossSouth(50)

  await pressControl('Undo')

  expect((await readSavedSite(services)).obstruction).toEqual(obstruction)
})

test('what if shows the energy that a lower skyline gains', async () => {
  await openTool('Sun hours', 'What if')

  drawAcrossSouth(5)

  expect(screen.getByLabelText(/^\+[1-9][\d,]{2,} kWh a year$/)).toBeOnTheScreen()
})

test('what if leaves the scan unchanged', async () => {
  const { services, site } = await openTool('Sun hours', 'What if')

  drawAcrossSouth(5)

  expect(await readSavedSite(services)).toMatchObject({ obstruction, updatedAt: site.updatedAt })
})
