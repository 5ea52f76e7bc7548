import { registerRootComponent } from 'expo'
import App from './App'
import ProBanner from './components/sites/ProBanner'
import { createDeviceServices } from './services/deviceServices'

const services = createDeviceServices({ Banner: ProBanner })

registerRootComponent(function Root() {
  return <App services={services} />
})
