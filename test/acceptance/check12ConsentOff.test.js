import { act, screen, waitFor } from '@testing-library/react-native'
import { createAnalyticsService } from '../../services/analytics'
import { pressControl } from '../support/controls'
import { createPhoneServices, renderApp, restartApp } from '../support/renderApp'
import { fetchOverHttp, startStatisticsServer } from '../support/statisticsServer'

/** The fake phone is at 48.137, 11.575 in Europe/Berlin, and its ids start with 00000000. */
const PRIVATE_DATA_PATTERN = /48\.1|11\.5|Berlin|Site \d|\.jpg|photos|00000000|GPA/

let server

beforeEach(async () => {
  server = await startStatisticsServer()
})
afterEach(() => server.stop())

/** Scans with a photo, exports the report, makes a backup and has an uncaught error. */
async function exerciseApp({ crashes, motion, sharing }) {
  const sharedFileCount = sharing.sharedFiles.length
  await pressControl('New scan')
  await screen.findByRole('button', { name: /^Take a photo/ })
  await act(async () => motion.emitPose({ azimuthDeg: 180, elevationDeg: 20, rollDeg: 0 }))
  await pressControl(/^Take a photo/)
  await screen.findByRole('button', { name: /^Take a photo \(1 of/ })
  await pressControl('Done')
  await pressControl('Export report')
  await pressControl('Share PDF')
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(sharedFileCount + 1))
  await pressControl('Back')
  await pressControl('Back')
  await pressControl('Settings')
  await pressControl('Back up and restore')
  await pressControl('Create backup')
  await screen.findByText(/^Your backup is ready/)
  await pressControl('Back')
  await act(async () => crashes.emitCrash(new Error('Site 1 at 48.137, 11.575: photos/1.jpg')))
}

test('check 12: with statistics off, no request reaches the endpoint', async () => {
  const services = createPhoneServices()
  services.analytics = createAnalyticsService({
    ...services,
    endpointUrl: server.url,
    fetch: fetchOverHttp,
  })
  await renderApp({ services })

  await exerciseApp(services)
  await act(async () => services.appState.setActive(false))
  await waitFor(() =>
    expect(server.listEvents().map((event) => event.name)).toEqual(
      expect.arrayContaining(['scan_finished', 'export_finished', 'backup_created', 'crash']),
    ),
  )
  for (const { body } of server.requests) expect(body).not.toMatch(PRIVATE_DATA_PATTERN)

  await act(async () => services.appState.setActive(true))
  await pressControl('Privacy')
  await pressControl('Back')
  await pressControl('Share anonymous statistics', 'switch')
  const requestCount = server.requests.length
  await pressControl('Back')
  await exerciseApp(services)
  await act(async () => services.appState.setActive(false))
  await restartApp(services)
  // This flush bypasses the consent check, so it would send anything that is still queued.
  await act(() => services.analytics.flush())

  expect(server.requests).toHaveLength(requestCount)
})
