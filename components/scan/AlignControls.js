import { useAlignment } from '../../hooks/scan/useAlignment'
import { useTranslation } from '../../hooks/useTranslation'
import Button from '../Button'
import Notice from '../Notice'
import PanelHeader from './PanelHeader'

/** Aligns on the sun or moon, or offers the nudge when neither can be used. */
export default function AlignControls({ session, now }) {
  const translate = useTranslation()
  const { target, align } = useAlignment(session, now)
  const key = `scan.align.${target?.body ?? 'unavailable'}`
  return (
    <>
      <PanelHeader
        title={translate(`${key}.title`)}
        body={translate(`${key}.body`)}
        onClose={() => session.mode.openPanel('time')}
      />
      {target?.body === 'sun' && (
        <Notice kind="warning" icon="eye-off" body={translate('scan.align.warning')} />
      )}
      <Button
        isCompact
        label={translate(`${key}.action`)}
        onPress={target ? align : () => session.mode.openPanel('compass')}
      />
    </>
  )
}
