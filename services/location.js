import * as Location from 'expo-location'
import { createPermissionMethods } from './permissions'
import { limitDuration } from './timeout'

const FIX_TIMEOUT_MS = 15_000
/** An approximate permission gives fixes whose stated radius is a kilometre or more. */
const MAX_PRECISE_RADIUS_M = 500

function toFix({ coords, timestamp }) {
  // Without an altitude, Android reports 0 with an accuracy of 0, and iOS a negative accuracy.
  const hasAltitude = coords.altitudeAccuracy > 0 && Number.isFinite(coords.altitude)
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    elevationM: hasAltitude ? Math.round(coords.altitude) : null,
    timestampMs: Math.round(timestamp),
    isApproximate: coords.accuracy > MAX_PRECISE_RADIUS_M,
  }
}

/** Both position calls reject without permission, and either can hang. */
async function resolveFix(positionPromise) {
  const position = await limitDuration(positionPromise, {
    operationName: 'Reading the position',
    timeoutMs: FIX_TIMEOUT_MS,
  }).catch(() => null)
  return position ? toFix(position) : null
}

export function createLocationService() {
  return {
    ...createPermissionMethods(
      Location.getForegroundPermissionsAsync,
      Location.requestForegroundPermissionsAsync,
    ),

    // The default accuracy may never use GPS, which is the only source offline.
    getCurrentFix: () =>
      resolveFix(
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          mayShowUserSettingsDialog: false,
        }),
      ),

    getLastKnownFix: () => resolveFix(Location.getLastKnownPositionAsync()),

    /** The listener is never called without the location permission. */
    subscribeHeadingAccuracy(listener) {
      let isSubscribed = true
      const subscriptionPromise = Location.watchHeadingAsync(({ accuracy }) => {
        // Android's SENSOR_STATUS_NO_CONTACT is -1.
        if (isSubscribed) listener(Math.max(0, accuracy))
      }).catch(() => null)
      return () => {
        isSubscribed = false
        subscriptionPromise.then((subscription) => subscription?.remove())
      }
    },
  }
}
