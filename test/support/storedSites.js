import { act } from '@testing-library/react-native'
import { readStoredData } from '../../store/storage/stateFiles'

/** Sends the app to the background, which saves at once, and reads what is stored. */
export async function readSavedData(services) {
  await act(async () => {
    services.appState.setActive(false)
    await new Promise((resolve) => setTimeout(resolve, 0))
  })
  return readStoredData(services.files)
}

export async function readSavedSite(services) {
  return (await readSavedData(services)).sites[0]
}
