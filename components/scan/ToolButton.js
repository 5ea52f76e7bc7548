import AppText from '../AppText'
import Icon from '../Icon'
import PressableScale from '../PressableScale'

/** An icon over its label. With `isOn` it is a toggle; `canShrink` lets the label wrap early. */
export default function ToolButton({ icon, label, isOn, canShrink = false, ...props }) {
  const tone = isOn ? 'good' : 'primary'
  return (
    <PressableScale
      aria-label={label}
      aria-selected={isOn}
      containerStyle={{ maxWidth: 72, flexShrink: canShrink ? 1 : 0 }}
      className="min-h-11 min-w-11 items-center gap-0.5 pt-0.5"
      {...props}
    >
      <Icon name={isOn ? icon : `${icon}-outline`} size={23} tone={tone} />
      <AppText variant="micro" tone={tone} maxFontSizeMultiplier={1.1} className="text-center">
        {label}
      </AppText>
    </PressableScale>
  )
}
