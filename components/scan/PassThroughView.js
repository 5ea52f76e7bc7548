import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } })

/** A layout container whose empty area leaves touches to the layers below it. */
export default function PassThroughView({ style, ...props }) {
  return <View style={[styles.passThrough, style]} {...props} />
}
