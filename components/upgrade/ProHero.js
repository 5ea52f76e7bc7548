import { View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { clamp } from '../../utils/angles'
import AppText from '../AppText'
import FadeIn from '../FadeIn'
import SkyIllustration from '../SkyIllustration'

/** The height that the title, benefits, a notice and the buttons need. The picture takes the rest. */
const CONTENT_HEIGHT = 600

export default function ProHero({ title, subtitle }) {
  const pictureSize = clamp(useSafeAreaFrame().height - CONTENT_HEIGHT, 116, 280)
  return (
    <View className="grow items-center justify-center gap-1 px-4 py-2">
      <FadeIn style={{ marginBottom: 10 }}>
        <SkyIllustration size={pictureSize} />
      </FadeIn>
      <AppText role="heading" variant="display" className="text-center">
        {title}
      </AppText>
      <AppText tone="secondary" className="text-center">
        {subtitle}
      </AppText>
    </View>
  )
}
