import { useState } from 'react'
import { useFormatter } from '../../hooks/useFormatter'
import { useHorizonExport } from '../../hooks/useHorizonExport'
import { useTranslation } from '../../hooks/useTranslation'
import { HORIZON_FORMATS } from '../../utils/shade/horizonFileFormats'
import { getCoveragePct } from '../../utils/shade/obstruction'
import ExportFailure from '../export/ExportFailure'
import ListRow from '../ListRow'
import Notice from '../Notice'
import RowGroup from '../RowGroup'

/** What a horizon file of this obstruction leaves out; undefined when it is complete. */
function describeOmissions({ horizon, ceiling, deciduous }, translate, formatter) {
  const coveragePct = getCoveragePct(horizon)
  const coverage = formatter.formatPercent(Math.floor(coveragePct))
  const sentences = [
    coveragePct < 100 && translate('horizonFile.export.partlyMapped', { coverage }),
    (ceiling || deciduous) && translate('horizonFile.export.skylineOnly'),
  ]
  return sentences.filter(Boolean).join(' ') || undefined
}

export default function ExportSection({ site }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const task = useHorizonExport(site)
  const [lastFormatName, setLastFormatName] = useState(null)
  const isUnscanned = getCoveragePct(site.obstruction.horizon) === 0

  function startExport(formatName) {
    setLastFormatName(formatName)
    task.run(formatName)
  }

  const failure = task.status === 'failed' && (
    <ExportFailure error={task.error} onRetry={() => startExport(lastFormatName)} />
  )
  return (
    <>
      {isUnscanned && <Notice body={translate('horizonFile.export.unscanned')} />}
      <RowGroup
        title={translate('horizonFile.export.title')}
        footnote={!isUnscanned && describeOmissions(site.obstruction, translate, formatter)}
      >
        {Object.entries(HORIZON_FORMATS).map(([formatName, { toolName }]) => (
          <ListRow
            key={formatName}
            title={toolName}
            subtitle={translate(`horizonFile.export.${formatName}`)}
            trailingIcon="share-outline"
            disabled={isUnscanned}
            onPress={() => startExport(formatName)}
          />
        ))}
      </RowGroup>
      {lastFormatName !== 'monthly' && failure}
      <RowGroup title={translate('horizonFile.monthly.title')}>
        <ListRow
          title={translate('horizonFile.monthly.action')}
          subtitle={translate('horizonFile.monthly.hint')}
          trailingIcon="share-outline"
          onPress={() => startExport('monthly')}
        />
      </RowGroup>
      {lastFormatName === 'monthly' && failure}
    </>
  )
}
