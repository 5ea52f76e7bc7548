import { readAutolinking } from './expoProject'

const BILLING_CLASS_PATTERN = /(^|\.)StoreBilling(Module)?$/

/** The Swift or Kotlin classes of the Expo modules that autolinking adds on `platform`. */
function listModuleClasses(projectDirectory, platform) {
  const isIos = platform === 'ios'
  const { modules } = readAutolinking('resolve', isIos ? 'apple' : 'android', projectDirectory)
  return modules.flatMap((library) =>
    isIos
      ? library.modules.map((module) => module.class)
      : library.projects.flatMap((project) => project.modules.map((module) => module.classifier)),
  )
}

function hasStoreBilling(projectDirectory, platform) {
  return listModuleClasses(projectDirectory, platform).some((className) =>
    BILLING_CLASS_PATTERN.test(className),
  )
}

/** What a store release lacks, each with its remedy. */
export function listProductionProblems({ projectDirectory, platforms, climateKind }) {
  const problems = platforms
    .filter((platform) => !hasStoreBilling(projectDirectory, platform))
    .map(
      (platform) =>
        `No native module StoreBilling is autolinked for ${platform}, so Pro cannot be bought. ` +
        'Run "npx create-expo-module --local store-billing" and implement docs/billing.md.',
    )
  if (climateKind !== 'satellite') {
    problems.push(
      `The climate grid is ${climateKind}. ` +
        'Run "npm run import:climate" and commit assets/climate/grid.json.',
    )
  }
  return problems
}
