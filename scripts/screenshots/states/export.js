import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import { openFromReport } from '../navigation'

const EXPORT_TIMEOUT_MS = 60_000
const PROPOSAL_OPTIONS = {
  settings: { companyName: 'Sample Solar Ltd', companyContact: 'office@example.com' },
  siteChanges: {
    customer: 'Customer 12',
    address: '1 Sample Street, Munich',
    obstruction: {
      ...createEmptyObstruction(),
      horizon: createEmptyObstruction().horizon.fill(14, 90, 180),
    },
  },
}

/** Opens the export of the first demo site, taps the controls of `keys`, waits for `textKey`. */
function createState(
  name,
  { keys = [], textKey = 'export.coordinates', prepare, ...options } = {},
) {
  return {
    name: `export-${name}`,
    options: { hasDemoSites: true, photoCount: 2, ...options },
    async prepare(phone) {
      await openFromReport(phone, ['report.export', ...keys])
      await phone.waitForText(phone.translate(textKey), { timeout: EXPORT_TIMEOUT_MS })
      await prepare?.(phone)
    },
  }
}

const SAVE_KEYS = ['export.formats.png', 'export.saveImage']

export const states = [
  createState('pdf'),
  createState('pdf-second-page', {
    prepare: (phone) => phone.find(phone.translate('export.company')).scrollIntoViewIfNeeded(),
  }),
  createState('proposal', PROPOSAL_OPTIONS),
  createState('image', { keys: ['export.formats.png'] }),
  createState('working', { pendingMethods: ['print.createPdf'], keys: ['export.share.pdf'] }),
  createState('failed', {
    failingMethods: ['print.createPdf'],
    keys: ['export.share.pdf'],
    textKey: 'export.failed',
  }),
  createState('saved', { keys: SAVE_KEYS, textKey: 'export.saved' }),
  createState('gallery-denied', {
    isGalleryDenied: true,
    keys: SAVE_KEYS,
    textKey: 'export.denied.title',
  }),
]
