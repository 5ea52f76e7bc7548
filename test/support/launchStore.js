import { createAppStore } from '../../store/createStore'
import { addScanPhoto, finishScan, startScanDraft, updateScanDraft } from '../../store/scanActions'
import { selectSiteById, selectSites } from '../../store/sitesSlice'
import { loadStoredData, stopStore } from '../../store/startUp'
import { createFakeServices } from '../fakes/fakeServices'
import { createPhotoFixture } from '../fixtures/sites'
import { writeStoredData } from '../fixtures/storedData'

export const DENVER = {
  lat: 40,
  lon: -105,
  elevationM: 1600,
  timeZone: 'America/Denver',
  isApproximate: false,
}
export const formatName = (number) => `Site ${number}`

const runningStores = []

afterEach(() => Promise.all(runningStores.splice(0).map((store) => store.dispatch(stopStore()))))

/** Stores `storedData`, then starts a store on it, without React. It stops after the test. */
export async function launchStore({ services = createFakeServices(), ...storedData } = {}) {
  await writeStoredData(services.files, storedData)
  const store = createAppStore(services)
  runningStores.push(store)
  await store.dispatch(loadStoredData())
  const { dispatch, getState } = store

  return {
    services,
    files: services.files,
    dispatch,
    select: (selector, ...selectorArguments) => selector(getState(), ...selectorArguments),
    getSites: () => selectSites(getState()),
    getSite: (siteId) => selectSiteById(getState(), siteId),
    listSiteNames: () => selectSites(getState()).map((site) => site.name),

    async capturePhoto() {
      const { uri } = await services.camera.capturePhoto()
      return dispatch(addScanPhoto({ ...createPhotoFixture(), uri }))
    },

    /** Returns the id of the created or rescanned site. */
    completeScan({ siteId, location = DENVER, ...draftChanges } = {}) {
      dispatch(startScanDraft({ siteId, location }))
      dispatch(updateScanDraft(draftChanges))
      return dispatch(finishScan({ formatName }))
    },

    /** Launches on a copy of the disk as it is now, as if the process had been killed. */
    relaunch() {
      const nextServices = createFakeServices()
      for (const [uri, bytes] of services.files.disk.entries)
        nextServices.disk.entries.set(uri, bytes)
      return launchStore({ services: nextServices })
    },
  }
}
