import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import { describeCompass } from '../../utils/format/compassStatus'
import { MAX_NUDGE_DEG } from '../../utils/orientation/calibration'
import AppText from '../AppText'
import Button from '../Button'
import IconButton from '../IconButton'
import PanelHeader from './PanelHeader'

function getAdviceName({ name, hasInterference, needsCalibration }) {
  if (hasInterference) return 'interference'
  if (needsCalibration) return 'calibration'
  return name === 'aligned' ? 'aligned' : 'unaligned'
}

/** The compass's state, the nudge, and the way to alignment. */
export default function CompassControls({ session, onAlign }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const { haptics } = useServices()
  const { compass, calibration, mode } = session
  const { nudgeDeg } = calibration

  function handleNudge(headingDeg) {
    session.correctCompass({ headingDeg, pitchDeg: 0 }, 'nudge')
    haptics.playSelection()
  }

  // A larger heading moves the drawn sky to the left.
  return (
    <>
      <PanelHeader
        title={describeCompass(compass, translate, formatter).text}
        body={translate(`scan.compass.advice.${getAdviceName(compass)}`)}
        onClose={() => mode.openPanel('time')}
      />
      <View className="flex-row items-center gap-2 pl-1">
        <AppText variant="label" className="flex-1">
          {translate('scan.compass.nudge')}
        </AppText>
        <IconButton
          icon="chevron-back"
          surface="hairline"
          label={translate('scan.compass.nudgeLeft')}
          disabled={nudgeDeg >= MAX_NUDGE_DEG}
          onPress={() => handleNudge(1)}
        />
        <AppText isTabular variant="figure" aria-live="polite" className="min-w-14 text-center">
          {(nudgeDeg < 0 ? '+' : '') + formatter.formatDegrees(-nudgeDeg)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          surface="hairline"
          label={translate('scan.compass.nudgeRight')}
          disabled={nudgeDeg <= -MAX_NUDGE_DEG}
          onPress={() => handleNudge(-1)}
        />
      </View>
      <Button isCompact icon="locate" label={translate('scan.compass.align')} onPress={onAlign} />
    </>
  )
}
