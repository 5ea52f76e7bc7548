import { View } from 'react-native'
import AppText from './AppText'
import Icon from './Icon'

/** Says why there is nothing to show. `picture` replaces the icon; `children` are its actions. */
export default function EmptyState({ icon, picture, title, body, children }) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <View className="pb-3">
        {picture ?? (
          <View className="h-16 w-16 items-center justify-center rounded-full bg-control">
            <Icon name={icon} size={28} tone="secondary" />
          </View>
        )}
      </View>
      <AppText role="heading" variant="figure" className="text-center">
        {title}
      </AppText>
      {Boolean(body) && (
        <AppText tone="secondary" className="text-center">
          {body}
        </AppText>
      )}
      {children && <View className="gap-2.5 self-stretch pt-4">{children}</View>}
    </View>
  )
}
