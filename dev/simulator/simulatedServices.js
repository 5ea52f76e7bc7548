import ProBanner from '../../components/sites/ProBanner'
import { createAdSlotService } from '../../services/adSlot'
import { createFakeServices } from '../../test/fakes/fakeServices'
import PlaceholderBanner from '../PlaceholderBanner'
import { getBrowserLocale } from './browserLocale'
import { createBrowserOutputs } from './browserOutputs'
import { readResizedBase64 } from './canvasImages'
import { createBrowserFiles } from './persistentDisk'
import { createSimulatedCamera } from './simulatedCamera'
import { createSimulatedLocation, createSimulatedMotion } from './simulatedSensors'

/** Makes the methods named in the settings ('print.createPdf') reject or never settle. */
function injectFaults(services, world) {
  const patchedNames = new Set()
  return (methodNames) => {
    for (const methodName of methodNames.filter((name) => !patchedNames.has(name))) {
      patchedNames.add(methodName)
      const [serviceName, key] = methodName.split('.')
      const method = services[serviceName][key]
      services[serviceName][key] = async (...parameters) => {
        const { failingMethods, pendingMethods } = world.getSettings()
        if (failingMethods.includes(methodName)) throw new Error(`Injected failure: ${methodName}`)
        return pendingMethods.includes(methodName) ? new Promise(() => {}) : method(...parameters)
      }
    }
  }
}

/** Keeps the controls of the fakes in step with the settings. */
function applySettings(services, world) {
  const { camera, location, billing, files } = services
  const patchMethods = injectFaults(services, world)
  const appliers = {
    cameraPermission: (status) =>
      camera.setPermission(status, world.getSettings().permissionAnswer),
    locationPermission: (status) =>
      location.setPermission(status, world.getSettings().permissionAnswer),
    location: location.setFix,
    lastKnownFix: location.setLastKnownFix,
    purchaseOutcome: billing.setOutcome,
    isDiskFull: files.setDiskFull,
    failingMethods: patchMethods,
    pendingMethods: patchMethods,
  }
  function applyChanges(changes) {
    for (const [name, value] of Object.entries(changes)) appliers[name]?.(value)
  }
  applyChanges(world.getSettings())
  world.subscribe(applyChanges)
}

export function createSimulatedServices({ world, disk, locale, renderPdf }) {
  const fakes = createFakeServices({
    platform: world.getSettings().platform,
    locale: { ...getBrowserLocale(), ...locale },
    disk,
    files: createBrowserFiles(disk),
    clock: { getNow: world.getNow },
  })
  const services = {
    ...fakes,
    ...createBrowserOutputs({ world, disk, cacheFiles: fakes.cacheFiles, renderPdf }),
    createId: () => crypto.randomUUID(),
    camera: createSimulatedCamera(world, disk),
    images: { readResizedBase64 },
    motion: createSimulatedMotion(world),
    location: createSimulatedLocation(world),
    adSlot: createAdSlotService(world.getSettings().hasProBanner ? ProBanner : PlaceholderBanner),
  }
  document.addEventListener('visibilitychange', () => fakes.appState.setActive(!document.hidden))
  applySettings(services, world)
  return services
}
