import { memo } from 'react'
import { View } from 'react-native'
import { useTranslation } from '../../hooks/useTranslation'
import { MAX_PHOTO_COUNT } from '../../utils/input/limits'
import Button from '../Button'
import ShutterButton from './ShutterButton'
import ToolButton from './ToolButton'

/** The bottom row over the camera. In the trace tool, the shutter starts and pauses the line. */
function ScanToolbar({ session: { mode, skyOptions, photos, exit }, onAlign }) {
  const translate = useTranslation()
  return (
    // The controls align at the top, so that a label on two lines does not move its icon.
    <View className="flex-row items-start justify-between gap-0.5 pt-[9px]">
      <ToolButton
        canShrink
        icon="analytics"
        label={translate('scan.toolbar.mapShade')}
        isOn={mode.panel === 'map'}
        onPress={mode.toggleMapping}
      />
      <ToolButton
        icon="moon"
        label={translate('scan.toolbar.moon')}
        isOn={skyOptions.isMoonVisible}
        onPress={skyOptions.toggleMoon}
      />
      <View className="-mt-[9px]">
        {mode.activeTool === 'trace' ? (
          <ShutterButton
            icon={mode.isTracing ? 'pause' : 'pencil'}
            label={translate(mode.isTracing ? 'scan.map.pauseTracing' : 'scan.map.startTracing')}
            onPress={() => mode.setIsTracing(!mode.isTracing)}
          />
        ) : (
          <ShutterButton
            label={translate('scan.toolbar.shutter', {
              photoCount: photos.count,
              maxCount: MAX_PHOTO_COUNT,
            })}
            count={photos.count}
            isBusy={photos.isCapturing}
            isDimmed={photos.count >= MAX_PHOTO_COUNT}
            onPress={photos.capture}
          />
        )}
      </View>
      <ToolButton icon="locate" label={translate('scan.toolbar.align')} onPress={onAlign} />
      <Button
        isCompact
        label={translate('general.done')}
        maxFontSizeMultiplier={1}
        disabled={photos.isCapturing}
        onPress={exit.finish}
      />
    </View>
  )
}

export default memo(ScanToolbar)
