import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'
import { createAdSlotService } from './adSlot'
import { createAnalyticsService } from './analytics'
import { createAppStateService } from './appState'
import { createBillingService } from './billing'
import { createCameraService } from './camera'
import { createClipboardService } from './clipboard'
import { createCrashesService } from './crashes'
import { createFilePickerService } from './filePicker'
import { createCacheFilesService, createDocumentFilesService } from './files'
import { createGalleryService } from './gallery'
import { createHapticsService } from './haptics'
import { createImagesService } from './images'
import { createKeepAwakeService } from './keepAwake'
import { createLocaleService } from './locale'
import { createLocationService } from './location'
import { createMotionService } from './motion'
import { createPrintService } from './print'
import { createSharingService } from './sharing'
import { createViewCaptureService } from './viewCapture'

/** Every service on the phone's own modules. `Banner` is the component that the ad slot shows. */
export function createDeviceServices({ Banner }) {
  const platform = Platform.OS
  const appVersion = Constants.expoConfig.version
  const files = createDocumentFilesService()
  const cacheFiles = createCacheFilesService()
  const endpointUrl = process.env.EXPO_PUBLIC_STATISTICS_URL
  return {
    platform,
    appVersion,
    createId: randomUUID,
    clock: { getNow: () => new Date() },
    locale: createLocaleService(),
    appState: createAppStateService(),
    files,
    cacheFiles,
    filePicker: createFilePickerService({ cacheFiles, createId: randomUUID }),
    camera: createCameraService(),
    images: createImagesService(),
    motion: createMotionService(),
    location: createLocationService(),
    print: createPrintService(),
    viewCapture: createViewCaptureService(),
    sharing: createSharingService(),
    gallery: createGalleryService(),
    haptics: createHapticsService(),
    clipboard: createClipboardService(),
    keepAwake: createKeepAwakeService(),
    crashes: createCrashesService(),
    analytics: createAnalyticsService({ endpointUrl, fetch, files, platform, appVersion }),
    billing: createBillingService(),
    adSlot: createAdSlotService(Banner),
  }
}
