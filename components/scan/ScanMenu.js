import { Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBackButton } from '../../hooks/useBackButton'
import { useFormatter } from '../../hooks/useFormatter'
import { usePalette } from '../../hooks/usePalette'
import { useTranslation } from '../../hooks/useTranslation'
import Card from '../Card'
import FadeIn from '../FadeIn'
import ListRow from '../ListRow'
import SkyLegend from '../SkyLegend'
import SwitchRow from '../SwitchRow'

const TOP_BAR_HEIGHT = 60

/** The "..." popover. It is not a Sheet, because its location row opens one. */
export default function ScanMenu({ session, onChangeLocation, onClose }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const { location, mode, skyOptions, shade, photos } = session
  const otherLayer = mode.layer === 'skyline' ? 'overhang' : 'skyline'

  useBackButton(onClose)

  const renderAction = (action, rowProps) => (
    <ListRow
      trailingIcon={null}
      onPress={() => {
        onClose()
        action()
      }}
      {...rowProps}
    />
  )

  return (
    <View
      aria-modal
      // View does not translate aria-modal for iOS.
      accessibilityViewIsModal
      className="absolute inset-0 items-end px-4"
      style={{ paddingTop: insets.top + TOP_BAR_HEIGHT, paddingBottom: insets.bottom }}
      onAccessibilityEscape={onClose}
    >
      <Pressable
        role="button"
        aria-label={translate('scan.menu.close')}
        className="absolute inset-0"
        style={{ backgroundColor: palette.outline }}
        onPress={onClose}
      />
      <FadeIn offsetY={-8} style={{ width: 300, maxWidth: '100%', flexShrink: 1 }}>
        <Card isPadded={false} className="shrink">
          <ScrollView>
            {renderAction(onChangeLocation, {
              icon: 'location-outline',
              title: translate('location.change'),
              subtitle: formatter.formatCoordinates(location),
            })}
            <SwitchRow
              icon="eye-outline"
              title={translate('scan.menu.nightMode')}
              isOn={skyOptions.isNightMode}
              onChange={skyOptions.setNightMode}
            />
            {renderAction(() => mode.selectLayer(otherLayer), {
              icon: otherLayer === 'overhang' ? 'umbrella-outline' : 'analytics-outline',
              title: translate(`scan.menu.${otherLayer}.title`),
              subtitle: translate(`scan.menu.${otherLayer}.body`),
            })}
            {shade.hasMeasurements &&
              renderAction(shade.clear, {
                icon: 'refresh-outline',
                tone: 'danger',
                title: translate('scan.menu.clear'),
              })}
            {photos.hasNewPhotos &&
              renderAction(photos.removeLast, {
                icon: 'trash-outline',
                tone: 'danger',
                title: translate('scan.menu.removePhoto'),
              })}
            <View className="border-t p-3.5" style={{ borderColor: palette.hairline }}>
              <SkyLegend obstruction={shade.obstruction} />
            </View>
          </ScrollView>
        </Card>
      </FadeIn>
    </View>
  )
}
