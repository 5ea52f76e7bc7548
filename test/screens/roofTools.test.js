import { act, fireEvent, screen } from '@testing-library/react-native'
import { pressControl } from '../support/controls'
import { dragSlider, readYearlyKWh, renderReport } from '../support/siteReport'
import { readSavedSite } from '../support/storedSites'

const EAST_FACE = { tiltDeg: 35, azimuthDeg: 90, kWp: 4 }
const WEST_FACE = { ...EAST_FACE, azimuthDeg: 270 }

/** The camera of a phone that lies face up on a roof points into the roof. */
function emitRoofPose(services, { tiltDeg, magneticAzimuthDeg }) {
  const pose = { azimuthDeg: magneticAzimuthDeg - 180, elevationDeg: tiltDeg - 90, rollDeg: 70 }
  act(() => services.motion.emitPose(pose))
}

describe('roof faces', () => {
  test('an added face is the other side of the roof', async () => {
    const { services } = await renderReport({ roofFaces: [EAST_FACE] })
    await pressControl('Roof faces')

    await pressControl('Add a roof face')

    expect((await readSavedSite(services)).roofFaces).toEqual([EAST_FACE, WEST_FACE])
  })

  test('removing a face keeps the other', async () => {
    const { services } = await renderReport({ roofFaces: [EAST_FACE, WEST_FACE] })
    await pressControl(/^Roof faces/)

    await pressControl('Remove face 1')

    expect((await readSavedSite(services)).roofFaces).toEqual([WEST_FACE])
  })

  test('a drag updates the total at once and saves the face on release', async () => {
    const { services } = await renderReport({ roofFaces: [EAST_FACE] })
    await pressControl(/^Roof faces/)
    const readTotalText = () => screen.getByTestId('total-kwh').props.children
    const initialTotalText = readTotalText()

    const releaseSlider = dragSlider('Tilt', 80)

    expect(readTotalText()).not.toBe(initialTotalText)
    expect((await readSavedSite(services)).roofFaces).toEqual([EAST_FACE])
    releaseSlider()
    expect((await readSavedSite(services)).roofFaces).toEqual([{ ...EAST_FACE, tiltDeg: 80 }])
  })

  test('a seventh face cannot be added', async () => {
    await renderReport({ roofFaces: new Array(6).fill(EAST_FACE) })

    await pressControl(/^Roof faces/)

    expect(screen.getByText('A site can have 6 roof faces.')).toBeOnTheScreen()
    expect(screen.queryByText('Add a roof face')).toBeNull()
  })
})

describe('measuring the roof', () => {
  test('the measured tilt and true facing become those of the face', async () => {
    // The declination at the fixture's site, near Boulder, is about 7° east.
    const { services } = await renderReport({ roofFaces: [EAST_FACE] })
    await pressControl('Measure the roof')
    emitRoofPose(services, { tiltDeg: 28, magneticAzimuthDeg: 200 })
    await screen.findByText('28°')

    await pressControl('Use these angles')

    const expectedFace = { tiltDeg: 28, azimuthDeg: 207, kWp: 4 }
    expect((await readSavedSite(services)).roofFaces).toEqual([expectedFace])
  })

  test('a flat roof keeps its facing', async () => {
    const { services } = await renderReport({ roofFaces: [EAST_FACE] })
    await pressControl('Measure the roof')
    emitRoofPose(services, { tiltDeg: 1, magneticAzimuthDeg: 300 })
    await screen.findByText('Flat')

    await pressControl('Use these angles')

    expect((await readSavedSite(services)).roofFaces).toEqual([{ ...EAST_FACE, tiltDeg: 1 }])
  })

  test('a delayed measurement stops the sensor, so that picking the phone up changes nothing', async () => {
    const { services } = await renderReport()
    await pressControl('Measure the roof')
    emitRoofPose(services, { tiltDeg: 28, magneticAzimuthDeg: 200 })
    await pressControl('Measure in 5 seconds')

    await screen.findByText('Measure again')

    expect(services.motion.getListenerCount()).toBe(0)
    expect(screen.getByText('28°')).toBeOnTheScreen()
  })
})

describe('checking a quote', () => {
  test.each([
    [1.05, 'The quote is realistic'],
    [1.25, 'The quote looks too high'],
    [0.7, 'The quote is cautious'],
  ])('%d times the estimate reads "%s"', async (factor, expectedVerdict) => {
    await renderReport()
    const quotedKWh = Math.round(factor * readYearlyKWh())
    await pressControl('Check a quote')

    fireEvent.changeText(screen.getByLabelText('Quoted energy a year'), String(quotedKWh))

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen()
  })

  test('a price gives the cost per kWp', async () => {
    await renderReport({ roofFaces: [EAST_FACE, WEST_FACE] })
    await pressControl('Check a quote')

    fireEvent.changeText(screen.getByLabelText('Total price'), '€ 12 000')

    expect(screen.getByText('€1,500')).toBeOnTheScreen()
  })
})

test('a customer and notes are saved with the site', async () => {
  const { services } = await renderReport()
  await pressControl('Customer and notes')

  fireEvent.changeText(screen.getByLabelText('Customer'), 'Customer 12')
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Slate roof')

  expect(await readSavedSite(services)).toMatchObject({
    customer: 'Customer 12',
    notes: 'Slate roof',
  })
})

test('solar access is 100% in every month under an open sky', async () => {
  await renderReport()

  await pressControl(/^Solar access/)

  expect(screen.getAllByLabelText(/^[A-Z][a-z]+ 100%$/)).toHaveLength(12)
})
