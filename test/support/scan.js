import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native'
import { getAnimatedStyle } from 'react-native-reanimated'
import { createTranslate } from '../../localization/i18n'
import { DOCUMENT_PATHS, getSiteDocumentPath, SITES_DIRECTORY } from '../../store/storage/paths'
import { getMagneticField } from '../../utils/orientation/declination'
import { MUNICH } from '../fakes/fakeLocation'
import { parsePathData } from '../fixtures/pathData'
import { createPhoneServices, renderApp } from './renderApp'

export const translate = createTranslate('en')
export const SCREEN_CENTER = { x: 195, y: 422 }

// Long enough for the pose filter to settle on a single sample.
const SAMPLE_INTERVAL_MS = 2000
let sampleTimeMs = 0

export function findControl(key, values) {
  return screen.findByLabelText(translate(key, values))
}

export async function pressKeys(...keys) {
  for (const key of keys) await fireEventAsync.press(await findControl(key))
}

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Points the camera at a true direction, as a sensor without bias reports it at `location`. */
export async function pointCamera(services, azimuthDeg, elevationDeg, location = MUNICH) {
  const { declinationDeg } = getMagneticField(location, services.clock.getNow())
  sampleTimeMs += SAMPLE_INTERVAL_MS
  const pose = { azimuthDeg: azimuthDeg - declinationDeg, elevationDeg, rollDeg: 0 }
  act(() => services.motion.emitPose(pose, sampleTimeMs))
  await advanceTimers(400)
}

/** Launches the app, taps New scan (or resumes `scanDraft`) and waits for the scan's toolbar. */
export async function openScan({ services = createPhoneServices(), ...data } = {}) {
  await renderApp({ services, ...data })
  await pressKeys(data.scanDraft ? 'sites.draft.resume' : 'sites.newScan')
  await findControl('general.done')
  return services
}

/** Traces a level skyline through `azimuthsDeg` with the reticle, and leaves Map shade. */
export async function traceSkyline(services, azimuthsDeg, elevationDeg, location) {
  await pressKeys('scan.toolbar.mapShade', 'scan.map.tools.trace')
  await pointCamera(services, azimuthsDeg[0], elevationDeg, location)
  await pressKeys('scan.map.startTracing')
  for (const azimuthDeg of azimuthsDeg.slice(1)) {
    await pointCamera(services, azimuthDeg, elevationDeg, location)
  }
  await pressKeys('scan.map.pauseTracing', 'scan.toolbar.mapShade')
}

export async function takePhoto(photoCount) {
  await fireEventAsync.press(
    await findControl('scan.toolbar.shutter', { photoCount, maxCount: 12 }),
  )
  await advanceTimers(100)
}

async function readDocument(files, path) {
  return JSON.parse(await files.readText(path))
}

export async function readStoredDraft({ files }) {
  await advanceTimers(1200)
  const path = DOCUMENT_PATHS.scanDraft
  return (await files.exists(path)) ? readDocument(files, path) : null
}

/** Taps Done, waits for the report, and returns the only stored site. */
export async function finishScan({ files }) {
  await pressKeys('general.done')
  await waitFor(() => expect(screen.queryByLabelText(translate('scan.close'))).toBeNull())
  await advanceTimers(600)
  const [siteId, ...otherSiteIds] = await files.listDirectory(SITES_DIRECTORY)
  expect(otherSiteIds).toEqual([])
  return readDocument(files, getSiteDocumentPath(siteId))
}

/** The screen position of an overlay marker, or null while it is hidden. */
export function getMarkerPosition(testID) {
  const { opacity, transform } = getAnimatedStyle(screen.getByTestId(testID))
  return opacity ? { x: transform[0].translateX, y: transform[1].translateY } : null
}

/** The drawn lines of an overlay path, each as [{ x, y }]. */
export function getDrawnLines(testID) {
  const [path] = screen
    .UNSAFE_getAllByProps({ testID })
    .filter((node) => node.props.jestAnimatedProps)
  return parsePathData(path.props.jestAnimatedProps.value.d).filter((line) => line.length > 1)
}
