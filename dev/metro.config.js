const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const ROOT_DIRECTORY = path.dirname(__dirname)

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [ROOT_DIRECTORY] },
  {
    input: path.join(ROOT_DIRECTORY, 'global.css'),
    configPath: path.join(ROOT_DIRECTORY, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
)
