export default {
  title: 'Backup',
  intro:
    'Your sites are only on this phone, and not in its cloud backup. A backup file keeps them safe and moves them to a new phone.',
  siteCount: { one: '%{count} site', other: '%{count} sites' },
  photoCount: { one: '%{count} photo', other: '%{count} photos' },
  keepOpen: 'Keep this screen open until it is done.',
  sizeLimit:
    'A backup can be up to %{limit}\u00a0GB. It holds the exact location of each site, so share it with care.',
  create: {
    title: 'Back up',
    body: 'One file with every site and photo, locked sites included.',
    emptyBody: 'There is nothing to back up yet. Scan a site first.',
    action: 'Create backup',
    running: 'Creating the backup…',
    doneTitle: 'Your backup is ready (%{size}\u00a0MB)',
    doneBody: 'Save the file somewhere other than this phone.',
    shareAgain: 'Share the file again',
    errorTitle: 'No backup was made',
    errors: {
      cancelled: 'You cancelled the backup.',
      tooLarge:
        'Your sites need more than %{limit}\u00a0GB. Delete some photos or sites and try again.',
      failed: 'The phone may be out of space. Free some up and try again.',
    },
    shareFailed: 'The share sheet did not open. Try again.',
  },
  restore: {
    title: 'Restore',
    body: 'Adds the sites from a backup file. A site that is newer on this phone stays as it is.',
    action: 'Choose backup file',
    running: 'Restoring your sites…',
    doneTitle: 'Backup restored',
    added: { one: '%{count} site added', other: '%{count} sites added' },
    updated: { one: '%{count} site updated', other: '%{count} sites updated' },
    kept: {
      one: '%{count} site was already up to date',
      other: '%{count} sites were already up to date',
    },
    errorTitle: 'Nothing was changed',
    errors: {
      cancelled: 'You cancelled the restore.',
      tooLarge: 'This file is larger than %{limit}\u00a0GB, so it is not a Sunsill backup.',
      notBackup:
        'This is not a Sunsill backup. Choose the ZIP file that Sunsill made, without unpacking it.',
      damaged:
        'This backup is damaged or incomplete. Copy or download it again, then try once more.',
      newerFormat: 'This backup is from a newer version of Sunsill. Update the app and try again.',
      failed:
        'The file could not be read, or the phone is out of space. Free some up and try again.',
    },
  },
}
