import generalText from './general'
import calendarText from './calendar'
import sitesText from './sites'
import firstLaunchText from './firstLaunch'
import settingsText from './settings'
import skyText from './sky'
import upgradeText from './upgrade'
import backupText from './backup'
import scanText from './scan'
import reportText from './report'
import lightTimesText from './lightTimes'
import locationText from './location'
import photoText from './photo'
import exportText from './export'
import horizonFileText from './horizonFile'
import climateText from './climate'
import roofText from './roof'
import quoteText from './quote'
import detailsText from './details'
import shadeToolsText from './shadeTools'
import diagnosticsText from './diagnostics'

export default {
  general: generalText,
  calendar: calendarText,
  sites: sitesText,
  firstLaunch: firstLaunchText,
  settings: settingsText,
  sky: skyText,
  upgrade: upgradeText,
  backup: backupText,
  scan: scanText,
  report: reportText,
  lightTimes: lightTimesText,
  location: locationText,
  photo: photoText,
  export: exportText,
  horizonFile: horizonFileText,
  climate: climateText,
  roof: roofText,
  quote: quoteText,
  details: detailsText,
  shadeTools: shadeToolsText,
  diagnostics: diagnosticsText,
}
