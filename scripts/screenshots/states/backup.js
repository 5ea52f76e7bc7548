import { createBackupFixture } from '../../../test/fixtures/backups'
import { createSiteFixtures } from '../../../test/fixtures/sites'
import { tapKey, tapKeys } from '../navigation'

const SITE_OPTIONS = { hasDemoSites: true, photoCount: 6 }
const BACKUP_SITES = createSiteFixtures(12, { photoCount: 1 })
const BACKUP_BYTES = createBackupFixture(BACKUP_SITES)

function openBackup(phone) {
  return tapKeys(phone, ['settings.title', 'settings.backup'])
}

function createBackupState(name, settings) {
  return {
    name: `backup-${name}`,
    options: SITE_OPTIONS,
    async prepare(phone) {
      await openBackup(phone)
      await phone.updateSettings(settings)
      await tapKey(phone, 'backup.create.action')
    },
  }
}

function createRestoreState(name, bytes) {
  return {
    name: `backup-${name}`,
    options: { sites: BACKUP_SITES.slice(0, 2) },
    async prepare(phone) {
      await openBackup(phone)
      await phone.pickFile(phone.translate('backup.restore.action'), { name: 'backup.zip', bytes })
    },
  }
}

export const states = [
  { name: 'backup-empty', options: {}, prepare: openBackup },
  { name: 'backup-ready', options: SITE_OPTIONS, prepare: openBackup },
  createBackupState('running', { pendingMethods: ['cacheFiles.openWriter'] }),
  createBackupState('created', {}),
  createBackupState('failed', { isDiskFull: true }),
  createBackupState('share-failed', { failingMethods: ['sharing.shareFile'] }),
  createRestoreState('restored', BACKUP_BYTES),
  createRestoreState('damaged', BACKUP_BYTES.slice(0, -100)),
  createRestoreState('not-a-backup', new Uint8Array(100)),
  createRestoreState('newer-format', createBackupFixture([], { manifest: { formatVersion: 2 } })),
]
