import { createDemoSites, generateSites } from '../../dev/demoSites'
import { createAppStore } from '../../store/createStore'
import { selectSites } from '../../store/sitesSlice'
import { loadStoredData, stopStore } from '../../store/startUp'
import { createFakeServices } from '../fakes/fakeServices'
import { writeStoredData } from '../fixtures/storedData'

test('the app loads every demo and generated site, newest first', async () => {
  const services = createFakeServices()
  const now = services.clock.getNow()
  const sites = [...createDemoSites(now), ...generateSites(40, now)]
  await writeStoredData(services.files, { sites })
  const store = createAppStore(services)
  await store.dispatch(loadStoredData())
  await store.dispatch(stopStore())
  expect(selectSites(store.getState()).map(({ id }) => id)).toEqual(sites.map(({ id }) => id))
})
