import { createMemoryAnalytics } from '../../dev/memoryAnalytics'
import { createFakeAppState } from './fakeAppState'
import { createFakeBilling } from './fakeBilling'
import { createFakeCamera } from './fakeCamera'
import { createFakeClock } from './fakeClock'
import { createFakeFilePicker } from './fakeFilePicker'
import { createFakeLocale } from './fakeLocale'
import { createFakeLocation } from './fakeLocation'
import { createFakeMotion } from './fakeMotion'
import {
  createFakeGallery,
  createFakeImages,
  createFakePrint,
  createFakeSharing,
  createFakeViewCapture,
} from './fakeOutputs'
import {
  createFakeAdSlot,
  createFakeClipboard,
  createFakeCrashes,
  createFakeHaptics,
  createFakeKeepAwake,
  createSequentialId,
} from './fakeSystem'
import { createMemoryDisk } from './memoryDisk'
import { CACHE_ROOT_URI, createMemoryFiles } from './memoryFiles'

/**
 * Every service as a fake. `locale` holds changes to the default locale. To relaunch the app on
 * the same storage, pass the earlier services' `disk` or `files`.
 */
export function createFakeServices({
  platform = 'ios',
  now,
  locale,
  files,
  disk = files?.disk ?? createMemoryDisk(),
  ...overrides
} = {}) {
  const clock = overrides.clock ?? createFakeClock(now)
  const cacheFiles = createMemoryFiles({ disk, rootUri: CACHE_ROOT_URI })
  return {
    platform,
    appVersion: '1.0.0',
    createId: createSequentialId,
    clock,
    locale: createFakeLocale(locale),
    appState: createFakeAppState(),
    disk,
    files: files ?? createMemoryFiles({ disk }),
    cacheFiles,
    filePicker: createFakeFilePicker(cacheFiles),
    camera: createFakeCamera(disk),
    images: createFakeImages(disk),
    motion: createFakeMotion(platform),
    location: createFakeLocation(clock),
    print: createFakePrint(disk),
    viewCapture: createFakeViewCapture(disk),
    sharing: createFakeSharing(disk),
    gallery: createFakeGallery(disk),
    haptics: createFakeHaptics(),
    clipboard: createFakeClipboard(),
    keepAwake: createFakeKeepAwake(),
    crashes: createFakeCrashes(),
    analytics: createMemoryAnalytics(),
    billing: createFakeBilling(),
    adSlot: createFakeAdSlot(),
    ...overrides,
  }
}
