import { useState } from 'react'
import { View } from 'react-native'
import Button from '../components/Button'
import EmptyState from '../components/EmptyState'
import ScreenFooter from '../components/ScreenFooter'
import ScreenFrame from '../components/ScreenFrame'
import ScreenHeader from '../components/ScreenHeader'
import EditorStage from '../components/shadeTools/EditorStage'
import GainCard from '../components/shadeTools/GainCard'
import UndoButton from '../components/shadeTools/UndoButton'
import { useObstructionEditor } from '../hooks/useObstructionEditor'
import { useSite } from '../hooks/useSite'
import { useTranslation } from '../hooks/useTranslation'
import { applyLoweringStroke } from '../utils/shade/strokes'

/** Lowers a copy of the skyline. Nothing here is saved. */
export default function WhatIfScreen({ navigation, route }) {
  const translate = useTranslation()
  const site = useSite(route.params.siteId)
  const scannedHorizon = site.obstruction.horizon
  const [obstruction, setObstruction] = useState(site.obstruction)
  const editor = useObstructionEditor({
    obstruction,
    editObstruction: (current, from, to) => applyLoweringStroke(current, scannedHorizon, from, to),
    onCommit: setObstruction,
  })
  const headerProps = { title: translate('shadeTools.whatIf.title'), subtitle: site.name }

  if (scannedHorizon.every((elevationDeg) => elevationDeg <= 0)) {
    return (
      <ScreenFrame>
        <ScreenHeader {...headerProps} />
        <EmptyState
          icon="leaf-outline"
          title={translate('shadeTools.whatIf.unscannedTitle')}
          body={translate('shadeTools.whatIf.unscannedBody')}
        />
        <ScreenFooter>
          <Button
            icon="scan"
            label={translate('shadeTools.whatIf.scan')}
            onPress={() => navigation.replace('Scan', { siteId: site.id })}
          />
        </ScreenFooter>
      </ScreenFrame>
    )
  }

  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} actions={<UndoButton editor={editor} />} />
      <View className="flex-1 gap-2.5 px-4">
        <GainCard site={site} obstruction={obstruction} />
        <EditorStage site={site} editor={editor} hint={translate('shadeTools.whatIf.hint')} />
      </View>
      <ScreenFooter>
        <Button
          variant="secondary"
          label={translate('shadeTools.whatIf.reset')}
          disabled={obstruction === site.obstruction}
          onPress={() => editor.commit(site.obstruction)}
        />
      </ScreenFooter>
    </ScreenFrame>
  )
}
