import Button from '../components/Button'
import EmptyState from '../components/EmptyState'
import ListRow from '../components/ListRow'
import Notice from '../components/Notice'
import RoofGauges from '../components/roof/RoofGauges'
import RowGroup from '../components/RowGroup'
import ScrollScreen from '../components/ScrollScreen'
import { useCompassStatus } from '../hooks/useCompassStatus'
import { useCountdown } from '../hooks/useCountdown'
import { useEditSite } from '../hooks/useEditSite'
import { useIsScreenActive } from '../hooks/useIsScreenActive'
import { useKeepAwake } from '../hooks/useKeepAwake'
import { useRoofReading } from '../hooks/useRoofReading'
import { useSite } from '../hooks/useSite'
import { useTranslation } from '../hooks/useTranslation'
import { useTruePose } from '../hooks/useTruePose'
import { changeRoofFace } from '../utils/yield/roofFaces'

const DELAY_SECONDS = 5

function getCountdownLabel(remainingSeconds, translate) {
  if (remainingSeconds === 0) return translate('roof.measure.again')
  return remainingSeconds === null
    ? translate('roof.measure.delayed', { seconds: DELAY_SECONDS })
    : translate('roof.measure.counting', { seconds: remainingSeconds })
}

export default function MeasureRoofScreen({ navigation, route }) {
  const { siteId, faceIndex = 0 } = route.params
  const translate = useTranslation()
  const site = useSite(siteId)
  const saveChanges = useEditSite(siteId)
  const countdown = useCountdown(DELAY_SECONDS)
  const isActive = useIsScreenActive() && countdown.remainingSeconds !== 0
  const { magneticField, hasMotionSensor } = useTruePose({ location: site, isActive })
  const compass = useCompassStatus({ magneticField, isActive })
  const reading = useRoofReading({ declinationDeg: magneticField.declinationDeg, isActive })
  useKeepAwake(isActive)

  function handleUse() {
    saveChanges({ roofFaces: changeRoofFace(site.roofFaces, faceIndex, reading) })
    navigation.goBack()
  }

  const headerProps = {
    title: translate('roof.measure.title'),
    subtitle:
      site.roofFaces.length > 1
        ? translate('report.faceNumber', { number: faceIndex + 1 })
        : site.name,
  }
  if (!hasMotionSensor) {
    const backButton = (
      <Button label={translate('general.back')} onPress={() => navigation.goBack()} />
    )
    return (
      <ScrollScreen {...headerProps} footer={backButton}>
        <EmptyState
          icon="compass-outline"
          title={translate('roof.measure.noSensorTitle')}
          body={translate('roof.measure.noSensorBody')}
        />
      </ScrollScreen>
    )
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        icon="timer-outline"
        label={getCountdownLabel(countdown.remainingSeconds, translate)}
        onPress={countdown.remainingSeconds === null ? countdown.start : countdown.reset}
      />
      <Button label={translate('roof.measure.use')} disabled={!reading} onPress={handleUse} />
    </>
  )
  return (
    <ScrollScreen {...headerProps} footer={footer}>
      <RoofGauges reading={reading} />
      {compass.hasInterference && (
        <Notice kind="warning" body={translate('roof.measure.interference')} />
      )}
      {compass.needsCalibration && (
        <Notice kind="warning" body={translate('roof.measure.poorCompass')} />
      )}
      <RowGroup footnote={translate('roof.measure.delayedHint')}>
        <ListRow icon="phone-portrait-outline" title={translate('roof.measure.instructions')} />
      </RowGroup>
    </ScrollScreen>
  )
}
