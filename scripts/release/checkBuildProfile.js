// EAS Build runs this script as its eas-build-post-install hook. A failure stops the build.

import { getClimateProvenance } from '../../utils/climate/climateGrid'
import { PLATFORMS, reportProblems, ROOT_DIRECTORY } from './expoProject'
import { listProductionProblems } from './productionRequirements'

const { EAS_BUILD_PROFILE, EAS_BUILD_PLATFORM } = process.env

if (EAS_BUILD_PROFILE === 'production') {
  const problems = listProductionProblems({
    projectDirectory: ROOT_DIRECTORY,
    platforms: EAS_BUILD_PLATFORM ? [EAS_BUILD_PLATFORM] : PLATFORMS,
    climateKind: getClimateProvenance().kind,
  })
  reportProblems('Production profile', problems)
}
