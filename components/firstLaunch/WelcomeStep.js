import { View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'
import Button from '../Button'
import IconHeading from '../IconHeading'
import RowGroup from '../RowGroup'
import ScreenFooter from '../ScreenFooter'
import ScrollContent from '../ScrollContent'
import StatisticsSwitch from '../settings/StatisticsSwitch'
import SkyIllustration from '../SkyIllustration'
import Wordmark from '../Wordmark'

const FEATURE_ICONS = { paths: 'sunny', yield: 'flash', offline: 'lock-closed' }

export default function WelcomeStep({ onContinue }) {
  const translate = useTranslation()
  const { height } = useSafeAreaFrame()
  return (
    <>
      <ScrollContent hasFooter>
        <View className="grow items-center justify-center gap-1 px-4 pb-2 pt-4">
          <SkyIllustration size={Math.round(height > 700 ? height / 3.8 : height / 6)} />
          <Wordmark variant="hero" className="pt-2" />
          <AppText tone="secondary" className="text-center">
            {translate('firstLaunch.tagline')}
          </AppText>
        </View>
        <View className="gap-3.5 px-4">
          {Object.entries(FEATURE_ICONS).map(([name, icon]) => (
            <IconHeading
              key={name}
              icon={icon}
              title={translate(`firstLaunch.features.${name}.title`)}
              body={translate(`firstLaunch.features.${name}.body`)}
            />
          ))}
        </View>
      </ScrollContent>
      {/* The switch is in the footer, so that nobody continues without having seen it. */}
      <ScreenFooter>
        <RowGroup>
          <StatisticsSwitch />
        </RowGroup>
        <Button label={translate('firstLaunch.start')} onPress={onContinue} />
      </ScreenFooter>
    </>
  )
}
