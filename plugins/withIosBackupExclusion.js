const { CodeGenerator, withAppDelegate } = require('expo/config-plugins')

function createSwiftSource(directoryName) {
  return `    do {
      var dataDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("${directoryName}", isDirectory: true)
      try FileManager.default.createDirectory(at: dataDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try dataDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude the data directory from backup: %@", error.localizedDescription)
    }`
}

/**
 * Excludes Documents/<directoryName> and its contents from iCloud backup. Only native code can set
 * the flag, and file operations can reset it, so the app delegate sets it at every launch.
 */
module.exports = function withIosBackupExclusion(baseConfig, { directoryName }) {
  return withAppDelegate(baseConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: createSwiftSource(directoryName),
      tag: 'backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '    //',
    }).contents
    return config
  })
}
