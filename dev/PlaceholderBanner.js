import { StyleSheet, Text, View } from 'react-native'
import { colors, fonts, radii } from '../components/theme'

/** The ad stand-in. */
export default function PlaceholderBanner() {
  return (
    <View style={styles.banner}>
      <Text style={styles.label}>Placeholder banner · 320 × 50</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  label: { color: colors.secondary, fontFamily: fonts.medium, fontSize: 13 },
})
