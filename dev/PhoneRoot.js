import App from '../App'
import { createDeviceServices } from '../services/deviceServices'
import { createFakeBilling } from '../test/fakes/fakeBilling'
import { createMemoryAnalytics } from './memoryAnalytics'
import PlaceholderBanner from './PlaceholderBanner'

const services = {
  ...createDeviceServices({ Banner: PlaceholderBanner }),
  analytics: createMemoryAnalytics(),
  billing: createFakeBilling(),
}

/** The phone's own camera, sensors and files, with stand-ins for billing, ads and statistics. */
export default function PhoneRoot() {
  return <App services={services} />
}
