import { View } from 'react-native'
import AppText from './AppText'
import Icon from './Icon'
import PressableScale from './PressableScale'

const ROW_CLASS_NAME = 'min-h-[54px] flex-row items-center gap-3 px-4 py-3'

/** A row of a RowGroup. With `onPress` it is a button and ends in `trailingIcon`. */
export default function ListRow({
  icon,
  title,
  subtitle,
  value,
  tone = 'primary',
  trailingIcon = 'chevron-forward',
  onPress,
  children,
  ...props
}) {
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone === 'primary' ? 'secondary' : tone} />}
      <View className="flex-1 gap-0.5">
        <AppText tone={tone}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText isTabular variant="label" tone="secondary" className="max-w-[50%] text-right">
          {value}
        </AppText>
      )}
      {children}
    </>
  )

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>
  return (
    <PressableScale
      aria-label={[title, value].filter(Boolean).join(', ')}
      accessibilityHint={subtitle}
      pressedScale={0.99}
      className={ROW_CLASS_NAME}
      onPress={onPress}
      {...props}
    >
      {content}
      {trailingIcon && <Icon name={trailingIcon} size={17} tone="secondary" />}
    </PressableScale>
  )
}
