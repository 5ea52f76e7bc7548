const path = require('node:path')
const { colors, radii } = require('./components/theme')

/** The paths are absolute because the project in dev/ loads this file too. */
module.exports = {
  content: ['App.js', 'components/**/*.js', 'screens/**/*.js'].map((pattern) =>
    path.join(__dirname, pattern),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      // On a phone, NativeWind's preset makes border-hairline a width as well.
      borderColor: { faint: colors.hairline },
      borderRadius: { card: `${radii.card}px`, control: `${radii.control}px` },
    },
  },
}
