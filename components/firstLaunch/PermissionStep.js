import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import Button from '../Button'
import EmptyState from '../EmptyState'
import ScreenFooter from '../ScreenFooter'
import ScrollContent from '../ScrollContent'
import PermissionEmblem from './PermissionEmblem'

/** Gives the reason for a permission, then asks. `name` is the service: location or camera. */
export default function PermissionStep({ name, onContinue }) {
  const services = useServices()
  const translate = useTranslation()
  const request = useAsyncTask(async () => {
    const permission = await services[name].requestPermission()
    if (permission === 'granted') onContinue()
    return permission
  })
  const isDenied =
    request.status === 'failed' || (request.status === 'succeeded' && request.result !== 'granted')

  return (
    <>
      <ScrollContent hasFooter>
        <EmptyState
          picture={<PermissionEmblem icon={name} isDenied={isDenied} />}
          title={translate(`firstLaunch.${name}.${isDenied ? 'deniedTitle' : 'title'}`)}
          body={translate(`firstLaunch.${name}.${isDenied ? 'deniedBody' : 'body'}`)}
        />
      </ScrollContent>
      <ScreenFooter>
        {isDenied && (
          <Button
            variant="secondary"
            label={translate('general.openSystemSettings')}
            onPress={() => services.appState.openSystemSettings()}
          />
        )}
        <Button
          label={translate('general.continue')}
          isBusy={request.status === 'running'}
          onPress={isDenied ? onContinue : request.run}
        />
      </ScreenFooter>
    </>
  )
}
