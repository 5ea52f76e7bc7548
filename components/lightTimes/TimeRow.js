import { View } from 'react-native'
import AppText from '../AppText'
import { colors } from '../theme'

/** A named time with a colour mark. The time moves below the title when both do not fit. */
export default function TimeRow({ colorKey, title, detail, time, note }) {
  return (
    <View
      accessible
      aria-label={[title, time, detail, note].filter(Boolean).join(', ')}
      className="min-h-12 flex-row items-center gap-3 px-4 py-3"
    >
      <View
        className="min-h-[22px] w-1 self-stretch rounded-full"
        style={{ backgroundColor: colors[colorKey] }}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText className="shrink">{title}</AppText>
          <View className="ml-auto flex-row items-baseline gap-3">
            {Boolean(detail) && (
              <AppText variant="caption" tone="secondary">
                {detail}
              </AppText>
            )}
            {Boolean(time) && (
              <AppText isTabular variant="heading" className="text-right">
                {time}
              </AppText>
            )}
          </View>
        </View>
        {Boolean(note) && (
          <AppText variant="caption" tone="secondary">
            {note}
          </AppText>
        )}
      </View>
    </View>
  )
}
