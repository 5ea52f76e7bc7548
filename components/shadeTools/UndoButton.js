import { useTranslation } from '../../hooks/useTranslation'
import IconButton from '../IconButton'

export default function UndoButton({ editor }) {
  const translate = useTranslation()
  return (
    <IconButton
      icon="arrow-undo"
      label={translate('general.undo')}
      disabled={!editor.canUndo}
      onPress={editor.undo}
    />
  )
}
