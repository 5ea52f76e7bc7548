import { retrySave } from '../../store/autosave'
import { selectHasSaveFailed } from '../../store/saveStatusSlice'
import { deleteSite, editSite } from '../../store/siteActions'
import { createSiteFixtures } from '../fixtures/sites'
import { launchStore } from '../support/launchStore'

let app

beforeEach(async () => {
  jest.useFakeTimers()
  app = await launchStore({ sites: createSiteFixtures(2) })
  await jest.runAllTimersAsync()
})

function editNotes(notes) {
  app.dispatch(editSite('site-1', { notes }))
}

async function readStoredNotes() {
  return JSON.parse(await app.files.readText('sites/site-1/site.json')).notes
}

test('saves 500 ms after the last change', async () => {
  editNotes('first')
  await jest.advanceTimersByTimeAsync(400)
  editNotes('second')
  await jest.advanceTimersByTimeAsync(499)
  expect(await readStoredNotes()).toBe('')
  await jest.advanceTimersByTimeAsync(1)
  expect(await readStoredNotes()).toBe('second')
})

test('continuous changes do not postpone the save indefinitely', async () => {
  for (let editIndex = 0; editIndex < 10; editIndex++) {
    editNotes(`edit ${editIndex}`)
    await jest.advanceTimersByTimeAsync(400)
  }
  expect(await readStoredNotes()).not.toBe('')
})

test('saves at once when the app leaves the foreground', async () => {
  editNotes('pending')
  app.services.appState.setActive(false)
  await jest.advanceTimersByTimeAsync(0)
  expect(await readStoredNotes()).toBe('pending')
})

test('saves at once after an uncaught error', async () => {
  editNotes('pending')
  app.services.crashes.emitCrash(new Error('Uncaught'))
  await jest.advanceTimersByTimeAsync(0)
  expect(await readStoredNotes()).toBe('pending')
})

test('writes only the changed site', async () => {
  const writeText = jest.spyOn(app.files, 'writeText')
  editNotes('changed')
  await jest.runAllTimersAsync()
  expect(writeText.mock.calls.map(([path]) => path)).toEqual(['sites/site-1/site.json.tmp'])
})

test('overlapping saves end with the latest change', async () => {
  const saves = ['first', 'second', 'third'].map((notes) => {
    editNotes(notes)
    return app.dispatch(retrySave())
  })
  expect(await Promise.all(saves)).toEqual([true, true, true])
  expect(await readStoredNotes()).toBe('third')
})

test('neither a pending nor a running save brings a deleted site back', async () => {
  editNotes('running')
  app.dispatch(retrySave())
  await Promise.resolve()
  editNotes('pending')
  await app.dispatch(deleteSite('site-1'))
  await jest.runAllTimersAsync()
  expect(app.files.listAllFiles()).toEqual(['sites/site-2/site.json'])
})

test('a full disk is reported, damages nothing, and a retry saves the change', async () => {
  app.files.setDiskFull(true)
  editNotes('unsaved')
  await jest.runAllTimersAsync()
  expect(app.select(selectHasSaveFailed)).toBe(true)
  expect(await readStoredNotes()).toBe('')

  app.files.setDiskFull(false)
  await app.dispatch(retrySave())
  expect(app.select(selectHasSaveFailed)).toBe(false)
  expect(await readStoredNotes()).toBe('unsaved')
})

test('a site that cannot be written does not block the others', async () => {
  app.files.failWhen(({ uri }) => uri.includes('site-2'))
  editNotes('saved')
  app.dispatch(editSite('site-2', { notes: 'unsaved' }))
  await jest.runAllTimersAsync()
  expect(await readStoredNotes()).toBe('saved')
})
