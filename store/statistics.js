import { createAction } from '@reduxjs/toolkit'

import { createCrashReport } from './crashReport'
import { storedDataLoaded } from './lifecycleActions'
import { selectSettings, updateSettings } from './settingsSlice'
import { siteDeleted } from './sitesSlice'
import { filterEventProps } from './statisticsEvents'

/** Records an event of statisticsEvents.js, provided that the user consents. */
export const trackEvent = createAction('statistics/trackEvent', (name, props = {}) => ({
  payload: { name, props },
}))

const EVENT_NAMES_BY_ACTION_TYPE = {
  [storedDataLoaded.type]: 'app_opened',
  [siteDeleted.type]: 'site_deleted',
}

/** The switch is on by default, so it counts only once the user has passed the consent screen. */
function selectHasConsent(state) {
  const { hasCompletedFirstLaunch, statsConsent } = selectSettings(state)
  return hasCompletedFirstLaunch && statsConsent
}

export function createStatisticsMiddleware(analytics) {
  return ({ getState }) =>
    (next) =>
    (action) => {
      const result = next(action)
      if (selectHasConsent(getState())) {
        const { name, props } = trackEvent.match(action)
          ? action.payload
          : { name: EVENT_NAMES_BY_ACTION_TYPE[action.type], props: {} }
        const allowedProps = filterEventProps(name, props)
        if (allowedProps) analytics.track(name, allowedProps)
      } else if (updateSettings.match(action) || storedDataLoaded.match(action)) {
        analytics.clear()
      }
      return result
    }
}

export function reportCrash(error) {
  return async (_dispatch, getState, { analytics }) => {
    if (selectHasConsent(getState())) await analytics.track('crash', createCrashReport(error))
  }
}

export function flushStatistics() {
  return async (_dispatch, getState, { analytics }) => {
    if (selectHasConsent(getState())) await analytics.flush()
  }
}
