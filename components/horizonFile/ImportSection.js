import { useState } from 'react'
import { useEditSite } from '../../hooks/useEditSite'
import { useHorizonImport } from '../../hooks/useHorizonImport'
import { useTranslation } from '../../hooks/useTranslation'
import { describeImportError } from '../../utils/shade/horizonFileImport'
import ListRow from '../ListRow'
import Notice from '../Notice'
import RowGroup from '../RowGroup'
import Sheet from '../Sheet'
import ImportPreview from './ImportPreview'

/** Picks a horizon file, previews it, and changes the site only when the user confirms. */
export default function ImportSection({ site }) {
  const translate = useTranslation()
  const saveChanges = useEditSite(site.id)
  const task = useHorizonImport(site)
  const [replacedObstruction, setReplacedObstruction] = useState(null)

  function handleConfirm(obstruction) {
    setReplacedObstruction(site.obstruction)
    saveChanges({ obstruction })
    task.reset()
  }

  function handleUndo() {
    saveChanges({ obstruction: replacedObstruction })
    setReplacedObstruction(null)
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="download-outline"
          title={translate('horizonFile.import.action')}
          subtitle={translate('horizonFile.import.hint')}
          disabled={task.status === 'running'}
          onPress={() => task.run()}
        />
      </RowGroup>
      {task.status === 'failed' && (
        <Notice
          kind="danger"
          title={translate('horizonFile.import.failed')}
          body={describeImportError(task.error, translate)}
          actionLabel={translate('horizonFile.import.chooseAnother')}
          onAction={() => task.run()}
        />
      )}
      {task.status !== 'failed' && replacedObstruction && (
        <Notice
          kind="good"
          title={translate('horizonFile.import.done')}
          actionLabel={translate('general.undo')}
          onAction={handleUndo}
        />
      )}
      {task.result && (
        <Sheet
          isVisible
          title={translate(
            `horizonFile.import.${task.result.candidates.length > 1 ? 'originTitle' : 'previewTitle'}`,
          )}
          onClose={task.reset}
        >
          <ImportPreview site={site} {...task.result} onConfirm={handleConfirm} />
        </Sheet>
      )}
    </>
  )
}
