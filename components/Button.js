import { memo } from 'react'
import { ActivityIndicator } from 'react-native'
import { usePalette } from '../hooks/usePalette'
import AppText from './AppText'
import Icon from './Icon'
import PressableScale from './PressableScale'

const VARIANTS = {
  primary: { surface: 'accent', tone: 'onAccent' },
  secondary: { surface: 'control', tone: 'primary' },
  raised: { surface: 'raised', tone: 'primary' },
  good: { surface: 'goodTint', tone: 'good' },
  danger: { surface: 'dangerTint', tone: 'danger' },
  plain: { tone: 'secondary' },
}

/** A pill button. `isCompact` is the 44-point size for rows; `isBusy` shows a spinner. */
function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  maxFontSizeMultiplier,
  onPress,
  ...props
}) {
  const palette = usePalette()
  // A dimmed yellow turns olive, so a disabled button is grey.
  const { surface, tone } = VARIANTS[props.disabled && variant === 'primary' ? 'raised' : variant]
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${
        isCompact ? 'min-h-11 px-4' : 'min-h-[54px] px-5'
      }`}
      style={{ backgroundColor: palette[surface] }}
      {...props}
    >
      {isBusy && <ActivityIndicator color={palette[tone]} />}
      {icon && !isBusy && <Icon name={icon} tone={tone} size={isCompact ? 18 : 21} />}
      <AppText
        variant="heading"
        tone={tone}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center"
        style={!isCompact && { fontSize: 17, lineHeight: 22 }}
      >
        {label}
      </AppText>
    </PressableScale>
  )
}

export default memo(Button)
