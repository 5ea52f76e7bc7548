import { View } from 'react-native'
import Icon from '../Icon'

/** An icon inside rings of light, or of grey when the permission is denied. */
export default function PermissionEmblem({ icon, isDenied }) {
  const ringClassName = `items-center justify-center rounded-full border p-6 ${
    isDenied ? 'border-faint' : 'border-accentTint'
  }`
  return (
    <View className={`mb-4 ${ringClassName}`}>
      <View className={`${ringClassName} ${isDenied ? 'bg-card' : 'bg-accentTint'}`}>
        <View
          className={`h-24 w-24 items-center justify-center rounded-full ${
            isDenied ? 'bg-raised' : 'bg-accent'
          }`}
        >
          <Icon name={icon} size={44} tone={isDenied ? 'primary' : 'onAccent'} />
        </View>
      </View>
    </View>
  )
}
