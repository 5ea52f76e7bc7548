const expoPreset = require('jest-expo/jest-preset')

const ES_MODULE_PACKAGES = [
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  '@likashefqet',
  'nativewind',
  'make-plural',
]
const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns

function listTestPatterns(directories) {
  return directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`)
}

/** Everything that renders or imports a device module runs once per phone platform. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: listTestPatterns([
      'acceptance',
      'app',
      'components',
      'hooks',
      'screens',
      'services',
    ]),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.js'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/emptyStylesheet.js' },
    transformIgnorePatterns: [
      expoIgnorePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
  }
}

const nodeProject = {
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!make-plural)'],
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
      },
    ],
  },
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: listTestPatterns(['dev', 'localization', 'scripts', 'store', 'utils']),
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: listTestPatterns(['browser']),
      globalSetup: '<rootDir>/test/browser/support/startServer.js',
      globalTeardown: '<rootDir>/test/browser/support/stopServer.js',
    },
  ],
}
