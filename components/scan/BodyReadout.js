import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'

/** The elevation and azimuth of the sun or the moon. */
export default function BodyReadout({ body }) {
  const translate = useTranslation()
  const { formatDegrees } = useFormatter()
  const elevation = formatDegrees(body.elevationDeg, 1)
  const azimuth = formatDegrees(body.azimuthDeg, 1)
  const rows = [
    [translate('general.elevation'), elevation],
    [translate('general.azimuth'), azimuth],
  ]
  return (
    <View accessible aria-label={translate(`scan.readout.${body.name}`, { elevation, azimuth })}>
      {rows.map(([label, value]) => (
        <View key={label} className="flex-row items-baseline justify-end gap-1">
          <AppText variant="caption" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
          <AppText
            isTabular
            variant="heading"
            maxFontSizeMultiplier={1.3}
            className="min-w-[46px] text-right"
            style={{ fontSize: 13, lineHeight: 17 }}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  )
}
