import { memo, useState } from 'react'
import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { describeOptimum } from '../../utils/format/reportText'
import AppText from '../AppText'
import Button from '../Button'
import Card from '../Card'
import Icon from '../Icon'

/** Apply overwrites angles that the user may have measured, so it can be undone. */
const OptimumAction = memo(function OptimumAction({ savedFace, optimum, isAtOptimum, onEditFace }) {
  const translate = useTranslation()
  const [previousAngles, setPreviousAngles] = useState(null)

  function handleApply() {
    setPreviousAngles({ tiltDeg: savedFace.tiltDeg, azimuthDeg: savedFace.azimuthDeg })
    onEditFace(optimum)
  }

  function handleUndo() {
    setPreviousAngles(null)
    onEditFace(previousAngles)
  }

  if (!isAtOptimum) {
    const label = translate('report.optimum.apply')
    return <Button isCompact variant="good" label={label} onPress={handleApply} />
  }
  if (previousAngles) {
    const label = translate('general.undo')
    return <Button isCompact variant="secondary" label={label} onPress={handleUndo} />
  }
  return <Icon name="checkmark-circle" size={28} tone="good" />
})

/** `gapText` is the formatted percentage, so that a drag re-renders the card only when it changes. */
function OptimumCard({ gapText, isAtOptimum, savedFace, optimum, onEditFace }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  return (
    <Card>
      <View className="-my-0.5 min-h-11 flex-row items-center gap-3">
        <View accessible className="flex-1 gap-0.5">
          <AppText variant="heading">
            {isAtOptimum
              ? translate('report.optimum.reached')
              : translate('report.optimum.gap', { percent: gapText })}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {describeOptimum(optimum, translate, formatter)}
          </AppText>
        </View>
        <OptimumAction
          savedFace={savedFace}
          optimum={optimum}
          isAtOptimum={isAtOptimum}
          onEditFace={onEditFace}
        />
      </View>
    </Card>
  )
}

export default memo(OptimumCard)
