import { ActivityIndicator, View } from 'react-native'
import { usePalette } from '../../hooks/usePalette'
import AppText from '../AppText'
import Icon from '../Icon'
import PressableScale from '../PressableScale'

/** The round main button: the shutter with its photo `count`, or with `icon` the trace switch. */
export default function ShutterButton({ label, icon, count = 0, isBusy, isDimmed, onPress }) {
  const palette = usePalette()
  const surface = isDimmed ? 'raised' : 'primary'
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      pressedScale={0.9}
      className="h-[62px] w-[62px] rounded-full border-[3px] p-[3px]"
      style={{ borderColor: palette.primary }}
      onPress={onPress}
    >
      <View
        className="flex-1 items-center justify-center rounded-full"
        style={{ backgroundColor: palette[icon ? 'good' : surface] }}
      >
        {icon && <Icon name={icon} size={24} tone="onAccent" />}
        {isBusy && <ActivityIndicator color={palette.onAccent} />}
        {!isBusy && count > 0 && (
          <AppText
            variant="heading"
            tone={isDimmed ? 'primary' : 'onAccent'}
            allowFontScaling={false}
          >
            {count}
          </AppText>
        )}
      </View>
    </PressableScale>
  )
}
