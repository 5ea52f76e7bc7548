import { createMemoryFiles } from '../../test/fakes/memoryFiles'
import { writeInitialData } from './initialData'
import { openPersistentDisk } from './persistentDisk'
import { createSimulatedServices } from './simulatedServices'
import { createWorld } from './world'

const KEY_TURNS = {
  ArrowLeft: { azimuthDeg: -2 },
  ArrowRight: { azimuthDeg: 2 },
  ArrowUp: { elevationDeg: 2 },
  ArrowDown: { elevationDeg: -2 },
}

/** `data` is written only to an empty disk, so that a reload keeps what the app has saved. */
export async function createSimulator({ settings = {}, data, locale, renderPdf } = {}) {
  const world = createWorld(settings)
  const disk = await openPersistentDisk()
  const files = createMemoryFiles({ disk })
  if (data && disk.entries.size === 0) await writeInitialData(files, world, data)

  window.addEventListener('keydown', ({ key, target }) => {
    if (KEY_TURNS[key] && !target.matches('input, textarea')) world.turnPhone(KEY_TURNS[key])
  })

  return {
    world,
    services: createSimulatedServices({ world, disk, locale, renderPdf }),
    async replaceData(nextData) {
      world.updateSettings({ isDiskFull: false })
      await writeInitialData(files, world, nextData)
      await disk.flush()
    },
  }
}
