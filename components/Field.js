import { useRef, useState } from 'react'
import { Pressable, TextInput, View } from 'react-native'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { usePalette } from '../hooks/usePalette'
import AppText from './AppText'
import { fonts } from './theme'

const INPUT_STYLE = { fontFamily: fonts.semiBold, fontSize: 16, padding: 0 }
const MULTILINE_STYLE = { fontFamily: fonts.regular, minHeight: 88, textAlignVertical: 'top' }

/** A labelled TextInput with its unit and its error. TextField and NumberField add validation. */
export default function Field({ label, unit, error, hint, containerStyle, onBlur, ...inputProps }) {
  const palette = usePalette()
  const inputRef = useRef(null)
  const [isFocused, setIsFocused] = useState(false)
  const restingBorderColor = isFocused ? palette.accent : palette.hairline
  useAnnouncement(error)

  function handleBlur() {
    setIsFocused(false)
    onBlur?.()
  }

  return (
    <View className="gap-1.5" style={containerStyle}>
      <Pressable
        accessible={false}
        focusable={false}
        className="min-h-[56px] justify-center gap-0.5 rounded-control border px-3 py-2"
        style={{
          backgroundColor: palette.background,
          borderColor: error ? palette.danger : restingBorderColor,
        }}
        onPress={() => inputRef.current.focus()}
      >
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
        <View className="flex-row items-center gap-1.5">
          <TextInput
            ref={inputRef}
            aria-label={label}
            keyboardAppearance="dark"
            returnKeyType={inputProps.multiline ? 'default' : 'done'}
            maxFontSizeMultiplier={1.8}
            placeholderTextColor={palette.secondary}
            selectionColor={palette.accent}
            className="min-w-0 flex-1"
            style={[
              INPUT_STYLE,
              inputProps.multiline && MULTILINE_STYLE,
              { color: palette.primary },
            ]}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            {...inputProps}
          />
          {Boolean(unit) && (
            <AppText variant="label" tone="secondary">
              {unit}
            </AppText>
          )}
        </View>
      </Pressable>
      {Boolean(error || hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'secondary'}
          className="px-1"
        >
          {error || hint}
        </AppText>
      )}
    </View>
  )
}
