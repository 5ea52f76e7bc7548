import { createAnalyticsService } from '../../services/analytics'
import { createPhoneServices } from '../support/renderApp'
import { finishScan, openScan, traceSkyline } from '../support/scan'
import { readYearlyKWh } from '../support/siteReport'

jest.useFakeTimers()

test('in airplane mode, a new site gets its report from the bundled data', async () => {
  const failRequest = () => Promise.reject(new TypeError('Network request failed'))
  const fetchSpy = jest.spyOn(global, 'fetch').mockImplementation(failRequest)
  const services = createPhoneServices()
  services.billing.setOutcome('unavailable')
  services.analytics = createAnalyticsService({
    ...services,
    endpointUrl: 'http://127.0.0.1/statistics',
    fetch: failRequest,
  })

  await openScan({ services })
  await traceSkyline(services, [90, 180, 260], 5)
  await finishScan(services)

  expect(readYearlyKWh()).toBeGreaterThan(4000)
  expect(readYearlyKWh()).toBeLessThan(6500)
  expect(fetchSpy).not.toHaveBeenCalled()
})
