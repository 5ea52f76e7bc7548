import { useState } from 'react'
import { View } from 'react-native'
import Button from '../components/Button'
import IconButton from '../components/IconButton'
import SaveFailedNotice from '../components/SaveFailedNotice'
import ScreenFooter from '../components/ScreenFooter'
import ScreenFrame from '../components/ScreenFrame'
import ScreenHeader from '../components/ScreenHeader'
import SegmentedControl from '../components/SegmentedControl'
import EditorStage from '../components/shadeTools/EditorStage'
import UndoButton from '../components/shadeTools/UndoButton'
import { useEditSite } from '../hooks/useEditSite'
import { useFormatter } from '../hooks/useFormatter'
import { useObstructionEditor } from '../hooks/useObstructionEditor'
import { useSite } from '../hooks/useSite'
import { useTranslation } from '../hooks/useTranslation'
import { getLeaflessMonthIndexes } from '../utils/shade/obstruction'
import { applyStroke } from '../utils/shade/strokes'

/** The tool of applyStroke for each layer and mode. */
const LAYER_TOOLS = {
  skyline: { draw: 'skyline' },
  overhang: { draw: 'overhang', erase: 'eraseOverhang' },
  trees: { draw: 'trees', erase: 'eraseTrees' },
}

export default function ShadeEditorScreen({ navigation, route }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const site = useSite(route.params.siteId)
  const saveChanges = useEditSite(site.id)
  const [{ layer, mode }, setSelection] = useState({ layer: route.params.tool, mode: 'draw' })
  const editor = useObstructionEditor({
    obstruction: site.obstruction,
    editObstruction: (obstruction, from, to) =>
      applyStroke(obstruction, LAYER_TOOLS[layer][mode], from, to),
    onCommit: (obstruction) => saveChanges({ obstruction }),
  })
  const leaflessMonthIndexes = getLeaflessMonthIndexes(site.lat)
  const hint = translate(`shadeTools.hints.${layer}`, {
    firstMonth: formatter.formatMonth(leaflessMonthIndexes[0]),
    lastMonth: formatter.formatMonth(leaflessMonthIndexes.at(-1)),
  })
  const listOptions = (values, keyPrefix) =>
    Object.keys(values).map((value) => ({ value, label: translate(`${keyPrefix}.${value}`) }))

  return (
    <ScreenFrame>
      <ScreenHeader
        title={translate('shadeTools.title')}
        subtitle={site.name}
        actions={<UndoButton editor={editor} />}
      />
      <View className="flex-1 gap-2.5 px-4">
        <SaveFailedNotice />
        <SegmentedControl
          label={translate('shadeTools.title')}
          options={listOptions(LAYER_TOOLS, 'shadeTools.layers')}
          value={layer}
          onChange={(nextLayer) => setSelection({ layer: nextLayer, mode: 'draw' })}
        />
        <EditorStage site={site} editor={editor} hint={hint} />
        {LAYER_TOOLS[layer].erase && (
          <View className="flex-row gap-2.5">
            <View className="flex-1">
              <SegmentedControl
                label={translate(`shadeTools.layers.${layer}`)}
                options={listOptions(LAYER_TOOLS[layer], 'shadeTools')}
                value={mode}
                onChange={(nextMode) => setSelection({ layer, mode: nextMode })}
              />
            </View>
            {layer === 'overhang' && (
              <IconButton
                icon="camera-outline"
                label={translate('shadeTools.traceOverhang')}
                onPress={() =>
                  navigation.replace('Scan', { siteId: site.id, initialTool: 'overhang' })
                }
              />
            )}
          </View>
        )}
      </View>
      <ScreenFooter>
        <Button label={translate('general.done')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </ScreenFrame>
  )
}
