// EAS Build runs this script as its eas-build-post-install hook. A failure stops the build.

import { getClimateProvenance } from '../../utils/climate/climateGrid'
import { PLATFORMS, reportProblems, ROOT_DIRECTORY } from './expoProject'
import { listProductionProblems } from './productionRequirements'

if (process.env.EAS_BUILD_PROFILE === 'production') {
  const platform = process.env.EAS_BUILD_PLATFORM
  const problems = listProductionProblems({
    projectDirectory: ROOT_DIRECTORY,
    platforms: platform ? [platform] : PLATFORMS,
    climateKind: getClimateProvenance().kind,
  })
  reportProblems('Production profile', problems)
}
