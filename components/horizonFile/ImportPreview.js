import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { useCardWidth } from '../../hooks/useCardWidth'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { computeYearlyEstimate } from '../../utils/yield/siteReport'
import AppText from '../AppText'
import Button from '../Button'
import Icon from '../Icon'
import PressableScale from '../PressableScale'
import SkyDiagram from '../SkyDiagram'
import { colors } from '../theme'

const MAX_DIAGRAM_SIZE = 260

function OriginOption({ site, azimuthOrigin, size, isSelected, onPress }) {
  const label = useTranslation()(`horizonFile.import.origins.${azimuthOrigin}`)
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      containerStyle={{ flex: 1 }}
      className="grow items-center gap-1.5 rounded-2xl border-2 pb-3 pt-1.5"
      style={{ borderColor: isSelected ? colors.accent : colors.control }}
      onPress={onPress}
    >
      <SkyDiagram site={site} size={size} hasLabels />
      <View className="flex-row items-center gap-1.5 px-2">
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={18}
          tone={isSelected ? 'accent' : 'secondary'}
        />
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
      </View>
    </PressableScale>
  )
}

function ImportEffect({ site, candidate }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const { obstruction, coveragePct } = candidate
  const [before, after] = useMemo(
    () =>
      [site, { ...site, obstruction }].map((version) =>
        formatter.formatEstimate(computeYearlyEstimate(version).yearlyKWh),
      ),
    [site, obstruction, formatter],
  )
  return (
    <View className="gap-0.5 px-1">
      <AppText>{translate('horizonFile.import.yieldChange', { before, after })}</AppText>
      <AppText variant="caption" tone="secondary">
        {translate(`horizonFile.import.${coveragePct === 100 ? 'replacesAll' : 'replacesPart'}`, {
          coverage: formatter.formatPercent(coveragePct),
        })}
      </AppText>
    </View>
  )
}

/** The skyline that a file would give. With two `candidates`, the user must choose one. */
export default function ImportPreview({ site, fileName, candidates, onConfirm }) {
  const translate = useTranslation()
  const cardWidth = useCardWidth()
  const isAmbiguous = candidates.length > 1
  const [chosenCandidate, setChosenCandidate] = useState(isAmbiguous ? null : candidates[0])
  const getPreviewSite = ({ obstruction }) => ({ ...site, obstruction, photos: undefined })

  return (
    <>
      <AppText variant="caption" tone="secondary" className="px-1">
        {translate('horizonFile.import.points', { fileName, count: candidates[0].pointCount })}
      </AppText>
      {isAmbiguous ? (
        <>
          <AppText className="px-1">{translate('horizonFile.import.originBody')}</AppText>
          <View role="radiogroup" className="flex-row gap-2.5">
            {candidates.map((candidate) => (
              <OriginOption
                key={candidate.azimuthOrigin}
                site={getPreviewSite(candidate)}
                azimuthOrigin={candidate.azimuthOrigin}
                size={Math.min(MAX_DIAGRAM_SIZE, cardWidth / 2)}
                isSelected={candidate === chosenCandidate}
                onPress={() => setChosenCandidate(candidate)}
              />
            ))}
          </View>
        </>
      ) : (
        <View className="items-center">
          <SkyDiagram
            site={getPreviewSite(chosenCandidate)}
            size={Math.min(MAX_DIAGRAM_SIZE, cardWidth)}
          />
        </View>
      )}
      {chosenCandidate && <ImportEffect site={site} candidate={chosenCandidate} />}
      <Button
        label={translate('horizonFile.import.confirm')}
        disabled={!chosenCandidate}
        onPress={() => onConfirm(chosenCandidate.obstruction)}
      />
    </>
  )
}
