import { ActivityIndicator, View } from 'react-native'
import AppText from '../AppText'
import Icon from '../Icon'
import PressableScale from '../PressableScale'
import { colors } from '../theme'

/** An icon above its label, in the viewer's toolbar. */
export default function PhotoAction({ icon, label, tone = 'primary', isBusy = false, ...props }) {
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      containerStyle={{ flex: 1 }}
      className="min-h-[58px] items-center justify-center gap-1 px-1 py-2"
      {...props}
    >
      <View className="h-6 justify-center">
        {isBusy ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name={icon} size={22} tone={tone} />
        )}
      </View>
      <AppText variant="micro" tone={tone} className="text-center">
        {label}
      </AppText>
    </PressableScale>
  )
}
