import { View } from 'react-native'
import { usePalette } from '../hooks/usePalette'
import AppText from './AppText'
import PressableScale from './PressableScale'

const SEGMENT_STYLE = { flexGrow: 1, flexShrink: 1 }

/** `options` is [{ value, label }]. `surface` is the track's palette key: background on a card. */
export default function SegmentedControl({ label, options, value, onChange, surface = 'card' }) {
  const palette = usePalette()
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row rounded-control"
      style={{ backgroundColor: palette[surface] }}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            containerStyle={SEGMENT_STYLE}
            className="min-h-11 min-w-11 grow p-[3px]"
            onPress={() => onChange(option.value)}
          >
            <View
              className="grow justify-center rounded-[9px] px-2 py-1"
              style={{ backgroundColor: isSelected ? palette.raised : 'transparent' }}
            >
              <AppText
                variant="label"
                maxFontSizeMultiplier={1.3}
                tone={isSelected ? 'primary' : 'secondary'}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        )
      })}
    </View>
  )
}
