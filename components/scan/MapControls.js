import { View } from 'react-native'
import { useTranslation } from '../../hooks/useTranslation'
import { describeMappingStep } from '../../utils/format/mappingInstruction'
import AppText from '../AppText'
import Button from '../Button'
import IconButton from '../IconButton'
import SegmentedControl from '../SegmentedControl'
import CoverageRing from './CoverageRing'

const LAYER_TOOLS = { skyline: ['automatic', 'trace', 'edit'], overhang: ['trace', 'edit'] }
const BLOCKING_REJECTIONS = ['tooDark', 'captureFailed']

/** Map shade: the progress, what to do next, undo, and the choice of tool. */
export default function MapControls({ mode, shade, guidance, rejection }) {
  const translate = useTranslation()
  const { title, body } = describeMappingStep({ mode, guidance, rejection }, translate)
  const options = LAYER_TOOLS[mode.layer].map((value) => ({
    value,
    label: translate(`scan.map.tools.${value}`),
  }))

  return (
    <>
      <View className="flex-row items-center gap-3 pl-1">
        {mode.layer === 'skyline' && <CoverageRing coveragePct={guidance.sunPathCoveragePct} />}
        <View aria-live="polite" className="min-h-[54px] flex-1 justify-center">
          <AppText variant="heading" maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.2}>
            {body}
          </AppText>
        </View>
        <IconButton
          icon="arrow-undo"
          surface="hairline"
          label={translate('general.undo')}
          disabled={!shade.canUndo}
          onPress={shade.undo}
        />
      </View>
      {BLOCKING_REJECTIONS.includes(rejection) && guidance.action !== 'done' && (
        <Button
          isCompact
          variant="good"
          label={translate('scan.map.traceInstead')}
          onPress={() => mode.selectTool('trace')}
        />
      )}
      <SegmentedControl
        label={translate('scan.map.tool')}
        surface="outline"
        options={options}
        value={mode.tool}
        onChange={mode.selectTool}
      />
    </>
  )
}
