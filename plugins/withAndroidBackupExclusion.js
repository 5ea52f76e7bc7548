const fs = require('node:fs')
const path = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

const RESOURCE_NAME = 'data_extraction_rules'
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']

function createRulesXml() {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`)
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<data-extraction-rules>',
    ...['cloud-backup', 'device-transfer'].flatMap((section) => [
      `  <${section}>`,
      ...exclusions,
      `  </${section}>`,
    ]),
    '</data-extraction-rules>',
    '',
  ].join('\n')
}

function writeRulesResource(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml')
  fs.mkdirSync(xmlDirectory, { recursive: true })
  fs.writeFileSync(path.join(xmlDirectory, `${RESOURCE_NAME}.xml`), createRulesXml())
  return config
}

function referenceRulesResource(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`
  return config
}

/** From Android 12, allowBackup="false" still permits device transfer; these rules block it. */
module.exports = function withAndroidBackupExclusion(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRulesResource]),
    referenceRulesResource,
  )
}
