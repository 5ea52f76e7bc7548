import { useState } from 'react'
import { View } from 'react-native'
import { usePalette } from '../../hooks/usePalette'
import { useTranslation } from '../../hooks/useTranslation'
import { MAX_PHOTO_COUNT } from '../../utils/input/limits'
import AppText from '../AppText'
import FadeIn from '../FadeIn'
import Icon from '../Icon'
import IconButton from '../IconButton'
import SaveFailedNotice from '../SaveFailedNotice'
import PassThroughView from './PassThroughView'

const NOTICE_ICONS = {
  aligned: { name: 'checkmark-circle', tone: 'good' },
  rolled: { name: 'phone-portrait-outline', tone: 'warning' },
  offTarget: { name: 'locate-outline', tone: 'warning' },
  photoLimit: { name: 'images-outline', tone: 'primary' },
  photoFailed: { name: 'warning', tone: 'danger' },
  interference: { name: 'magnet-outline', tone: 'warning' },
  calibration: { name: 'infinite', tone: 'warning' },
}

/** One notice at a time under the top bar: a passing message, or else a compass warning. */
export default function ScanNotices({ message, compass, hasCompassWarnings }) {
  const translate = useTranslation()
  const palette = usePalette()
  const [dismissedNames, setDismissedNames] = useState([])
  const warningName = [
    compass.hasInterference && 'interference',
    compass.needsCalibration && 'calibration',
  ].find((name) => hasCompassWarnings && name && !dismissedNames.includes(name))
  const name = message.name ?? warningName

  function handleDismiss() {
    if (message.name) message.clear()
    else setDismissedNames([...dismissedNames, name])
  }

  return (
    <PassThroughView className="gap-2 px-4 pt-2">
      {name && (
        <FadeIn key={name} offsetY={-8}>
          <View
            role="alert"
            aria-live="polite"
            className="flex-row items-center gap-3 rounded-card border py-2 pl-4 pr-2"
            style={{ backgroundColor: palette.toolbar, borderColor: palette.hairline }}
          >
            <Icon size={26} {...NOTICE_ICONS[name]} />
            <View className="flex-1">
              <AppText variant="heading" maxFontSizeMultiplier={1.3}>
                {translate(`scan.notices.${name}.title`, { maxCount: MAX_PHOTO_COUNT })}
              </AppText>
              <AppText variant="caption" maxFontSizeMultiplier={1.3}>
                {translate(`scan.notices.${name}.body`)}
              </AppText>
            </View>
            <IconButton
              icon="close"
              surface="hairline"
              label={translate('scan.dismiss')}
              onPress={handleDismiss}
            />
          </View>
        </FadeIn>
      )}
      <View className="rounded-2xl" style={{ backgroundColor: palette.toolbar }}>
        <SaveFailedNotice />
      </View>
    </PassThroughView>
  )
}
