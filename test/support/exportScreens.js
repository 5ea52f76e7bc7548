import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { createPhotoFixtures } from '../fixtures/reportDocuments'
import { createSiteFixture } from '../fixtures/sites'
import { pressControl } from './controls'
import { createPhoneServices, renderApp } from './renderApp'
import { openSite } from './siteReport'

const HIDDEN = { includeHiddenElements: true }

async function renderSite({ photoCount = 2, locale, ...siteOverrides } = {}) {
  const site = createSiteFixture({ photos: createPhotoFixtures(photoCount), ...siteOverrides })
  const { services } = await renderApp({ services: createPhoneServices({ locale }), sites: [site] })
  await openSite(site.name)
  return { services, site }
}

export async function renderExport(options) {
  const result = await renderSite(options)
  await pressControl('Export report')
  await screen.findByRole('button', { name: 'Share PDF' })
  return result
}

export async function renderPhotoViewer({ photoNumber = 1, ...options } = {}) {
  const result = await renderSite(options)
  await pressControl('Sky', 'tab')
  await pressControl(new RegExp(`^Photo ${photoNumber},`))
  await screen.findByRole('switch', { name: 'Sun paths' })
  return result
}

export async function renderHorizonFiles(options) {
  const result = await renderSite({ photoCount: 0, ...options })
  await pressControl('Sky', 'tab')
  await pressControl('Import or export a horizon')
  await screen.findByRole('button', { name: 'Import a horizon file' })
  return result
}

export function emitLayout(view, layout) {
  fireEvent(view, 'layout', { nativeEvent: { layout } })
}

/** Lays out the off-screen view as the phone would, and returns it. */
export async function layOutCaptureView() {
  const view = await screen.findByTestId('capture-view', HIDDEN)
  emitLayout(view, { width: 480, height: 1200 })
  return view
}

export function emitImageEvent(view, eventName) {
  for (const image of within(view).queryAllByTestId('scan-photo', HIDDEN)) {
    fireEvent(image, eventName, { nativeEvent: {} })
  }
}

export async function completeCapture() {
  emitImageEvent(await layOutCaptureView(), 'load')
}

export async function waitForSharedFile({ sharing }) {
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1))
  return sharing.sharedFiles[0]
}
