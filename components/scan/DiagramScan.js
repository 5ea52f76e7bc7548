import { View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useScanTime } from '../../hooks/scan/useScanTime'
import { useSkyScene } from '../../hooks/scan/useSkyScene'
import { useFormatter } from '../../hooks/useFormatter'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'
import Button from '../Button'
import Icon from '../Icon'
import PressableScale from '../PressableScale'
import SaveFailedNotice from '../SaveFailedNotice'
import SkyEditor from '../SkyEditor'
import FallbackNotice from './FallbackNotice'
import ScanPanel from './ScanPanel'
import ScanTopBar from './ScanTopBar'
import TimeControls from './TimeControls'
import ToolButton from './ToolButton'

/** The scan without a camera or a motion sensor: the shade is drawn on the sky diagram. */
export default function DiagramScan({ session, onOpenMenu, onChangeLocation }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const { location, mode, shade, skyOptions, exit } = session
  const time = useScanTime(location.timeZone)
  const scene = useSkyScene({ location, time, skyOptions })
  const [area, handleAreaLayout] = useLayoutSize(useSafeAreaFrame())
  const coordinates = formatter.formatCoordinates(location)

  return (
    <View className="flex-1 gap-2">
      <ScanTopBar surface="card" onClose={exit.close} onOpenMenu={onOpenMenu}>
        <PressableScale
          aria-label={coordinates}
          accessibilityHint={translate('location.change')}
          containerStyle={{ flexShrink: 1 }}
          className="min-h-11 flex-row items-center gap-1.5"
          onPress={onChangeLocation}
        >
          <Icon name="location-outline" size={16} tone="secondary" />
          <AppText variant="label" tone="secondary" maxFontSizeMultiplier={1.3} className="shrink">
            {coordinates}
          </AppText>
        </PressableScale>
      </ScanTopBar>
      <View className="gap-2 px-3">
        <FallbackNotice
          reason={session.fallbackReason}
          onRequestCamera={session.cameraAccess.requestAccess}
        />
        <SaveFailedNotice />
      </View>
      <View className="mx-3 flex-1" onLayout={handleAreaLayout}>
        <View className="absolute inset-0 justify-center">
          <SkyEditor
            site={{ ...location, obstruction: shade.obstruction }}
            size={Math.min(area.width, area.height)}
            localDate={time.localDate}
            extraArc={scene.moonArc}
            bodies={scene.bodies}
            onStrokeStart={shade.beginStroke}
            onStroke={(from, to) => shade.drawStroke(mode.layer, [from, to])}
          />
        </View>
      </View>
      <AppText
        variant="caption"
        tone="secondary"
        maxFontSizeMultiplier={1.3}
        className="px-5 text-center"
      >
        {translate(`scan.fallback.hints.${mode.layer}`)}
      </AppText>
      <ScanPanel surface="card">
        <TimeControls location={location} time={time} bodies={scene.bodies} />
        <View className="flex-row items-center gap-3 pl-1">
          <ToolButton
            icon="arrow-undo"
            label={translate('general.undo')}
            disabled={!shade.canUndo}
            onPress={shade.undo}
          />
          <ToolButton
            icon="moon"
            label={translate('scan.toolbar.moon')}
            isOn={skyOptions.isMoonVisible}
            onPress={skyOptions.toggleMoon}
          />
          <Button
            isCompact
            label={translate('general.done')}
            containerStyle={{ flex: 1 }}
            onPress={exit.finish}
          />
        </View>
      </ScanPanel>
    </View>
  )
}
