import { colors, nightColors, printColors } from '../../components/theme'

const MIN_CONTRAST_RATIO = 4.5
const TEXT_TONES = ['primary', 'secondary', 'accent', 'good', 'warning', 'danger']

/** WCAG 2 relative luminance of a #rrggbb colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const level = parseInt(digits, 16) / 255
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function listPairs(tones, surfaces) {
  return tones.flatMap((tone) => surfaces.map((surface) => [tone, surface]))
}

const SCREEN_PAIRS = [
  ...listPairs(TEXT_TONES, ['background', 'card', 'control']),
  ['primary', 'raised'],
  ['onAccent', 'accent'],
]
const PRINT_PAIRS = listPairs(['primary', 'secondary', 'good', 'warning'], ['background', 'card'])

test.each([
  ['day', colors, SCREEN_PAIRS],
  ['night', nightColors, SCREEN_PAIRS],
  ['print', printColors, PRINT_PAIRS],
])('text of the %s palette has a contrast of 4.5:1', (_name, palette, pairs) => {
  const faintPairs = pairs.filter(
    ([tone, surface]) => getContrastRatio(palette[tone], palette[surface]) < MIN_CONTRAST_RATIO,
  )
  expect(faintPairs).toEqual([])
})

test('the night palette replaces every colour', () => {
  expect(Object.keys(nightColors).sort()).toEqual(Object.keys(colors).sort())
})
