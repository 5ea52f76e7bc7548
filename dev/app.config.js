const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  ios,
  android,
} = require('../app.config')

// The identifiers select the development build, which the root project's configuration produces.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
}
