import { act, screen } from '@testing-library/react-native'
import { createBackupFixture } from '../fixtures/backups'
import { createSiteFixtures } from '../fixtures/sites'
import { pressControl } from '../support/controls'
import { renderApp } from '../support/renderApp'

const SITES = createSiteFixtures(4, { photoCount: 2 })
const BACKUP = createBackupFixture(SITES)

async function openBackup(sites) {
  const { services } = await renderApp({ sites })
  await pressControl('Settings')
  await pressControl('Back up and restore')
  return services
}

/** Holds the backup before its first write. Returns the function that lets it continue. */
function pauseBackup(cacheFiles) {
  const { openWriter } = cacheFiles
  let resume
  const resumed = new Promise((resolve) => (resume = resolve))
  cacheFiles.openWriter = (path) => resumed.then(() => openWriter(path))
  return () => act(async () => resume())
}

test('there is nothing to back up without sites', async () => {
  await openBackup([])
  expect(screen.getByRole('button', { name: 'Create backup' })).toBeDisabled()
})

test('a shared backup restores all sites, the locked one included, on another phone', async () => {
  const { sharing } = await openBackup(SITES)
  await pressControl('Create backup')
  await screen.findByText(/^Your backup is ready/)
  expect(sharing.sharedFiles).toMatchObject([
    { type: 'zip', name: expect.stringMatching(/^Sunsill-2027-02-\d\d\.zip$/) },
  ])
  await screen.unmountAsync()

  const { filePicker } = await openBackup([])
  filePicker.setNextFile({ name: 'backup.zip', bytes: sharing.sharedFiles[0].bytes })
  await pressControl('Choose backup file')
  expect(await screen.findByText('4 sites added')).toBeOnTheScreen()
  expect(screen.getByText('4 sites · 8 photos')).toBeOnTheScreen()
})

test('a running backup shows progress, keeps the screen on and can be cancelled', async () => {
  const { cacheFiles, keepAwake, sharing } = await openBackup(SITES)
  const resumeBackup = pauseBackup(cacheFiles)
  await pressControl('Create backup')
  expect(screen.getByRole('progressbar', { name: 'Creating the backup…' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Choose backup file' })).toBeDisabled()
  expect(keepAwake.isActive()).toBe(true)

  await pressControl('Cancel')
  await resumeBackup()
  expect(await screen.findByText('You cancelled the backup.')).toBeOnTheScreen()
  expect(sharing.sharedFiles).toEqual([])
  expect(keepAwake.isActive()).toBe(false)
})

test('leaving the screen cancels the backup', async () => {
  const { cacheFiles, sharing } = await openBackup(SITES)
  const resumeBackup = pauseBackup(cacheFiles)
  await pressControl('Create backup')
  await pressControl('Back')
  await resumeBackup()
  expect(sharing.sharedFiles).toEqual([])
})

test('a backup whose share sheet failed can be shared again', async () => {
  const { sharing } = await openBackup(SITES)
  sharing.setFailure(new Error('No activity'))
  await pressControl('Create backup')
  await screen.findByText(/^The share sheet did not open/)
  sharing.setFailure(null)
  await pressControl('Share the file again')
  await screen.findByText(/^Save the file/)
  expect(sharing.sharedFiles).toHaveLength(1)
})

test('a full disk is explained', async () => {
  const { files } = await openBackup(SITES)
  files.setDiskFull(true)
  await pressControl('Create backup')
  expect(await screen.findByText('No backup was made')).toBeOnTheScreen()
})

test.each([
  ['not a backup', { text: 'azimuth,elevation' }, /^This is not a Sunsill backup/],
  ['damaged', { bytes: BACKUP.slice(0, -50) }, /^This backup is damaged/],
  [
    'newer',
    { bytes: createBackupFixture([], { manifest: { formatVersion: 2 } }) },
    /newer version/,
  ],
  ['too large', { bytes: BACKUP, sizeBytes: 5e9 }, /^This file is larger than 4\sGB/],
])('a file that is %s gets its own message', async (_name, file, message) => {
  const { filePicker } = await openBackup([])
  filePicker.setNextFile({ name: 'backup.zip', ...file })
  await pressControl('Choose backup file')
  expect(await screen.findByText(message)).toBeOnTheScreen()
})

test('closing the file picker shows no message', async () => {
  await openBackup([])
  await pressControl('Choose backup file')
  await screen.findByRole('button', { name: 'Choose backup file' })
  expect(screen.queryByText(/Nothing was changed|Backup restored/)).toBeNull()
})
