import { memo } from 'react'
import { StyleSheet, Text } from 'react-native'
import { usePalette } from '../hooks/usePalette'
import { fonts } from './theme'

const variantStyles = StyleSheet.create({
  hero: { fontFamily: fonts.display, fontSize: 44, lineHeight: 52, letterSpacing: -0.5 },
  display: { fontFamily: fonts.display, fontSize: 30, lineHeight: 37 },
  figure: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 23 },
  heading: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12.5, lineHeight: 17 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
})
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] }
const DISPLAY_VARIANTS = ['hero', 'display', 'figure']

/**
 * All text. `tone` is a palette key, such as secondary, accent, good, warning or danger.
 * `isTabular` gives digits one width, for figures that change or stand in a column.
 */
function AppText({
  variant = 'body',
  tone = 'primary',
  isTabular = false,
  maxFontSizeMultiplier = DISPLAY_VARIANTS.includes(variant) ? 1.3 : 1.8,
  style,
  ...props
}) {
  const palette = usePalette()
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[variantStyles[variant], { color: palette[tone] }, isTabular && TABULAR_STYLE, style]}
      {...props}
    />
  )
}

export default memo(AppText)
