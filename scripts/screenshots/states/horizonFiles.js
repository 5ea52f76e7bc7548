import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import { openFromReport, tapKeys } from '../navigation'

const FULL_FILE = {
  name: 'Survey.hor',
  text: '-180 6\n-90 8\n-60 34\n-30 34\n-25 9\n60 12\n80 26\n120 5',
}
const HALF_FILE = { name: 'Survey.csv', text: '0;5\n60;8\n80;38\n120;38\n130;10\n180;6' }
const BROKEN_FILE = { name: 'Survey.csv', text: 'Azimuth;Height\n0;5\n90;3O\n270;8' }

/** Opens the horizon files of the first demo site, imports `file`, then taps `keys`. */
function createState(name, { file, keys = [], ...options } = {}) {
  return {
    name: `horizon-${name}`,
    options: { hasDemoSites: true, ...options },
    async prepare(phone) {
      await openFromReport(phone, ['report.tabs.sky', 'report.links.horizonFiles'])
      if (file) await phone.pickFile(phone.translate('horizonFile.import.action'), file)
      await tapKeys(phone, keys)
    },
  }
}

export const states = [
  createState('files'),
  createState('unscanned', { siteChanges: { obstruction: createEmptyObstruction() } }),
  createState('preview', { file: FULL_FILE }),
  createState('origin', { file: HALF_FILE, keys: ['horizonFile.import.origins.south'] }),
  createState('imported', { file: FULL_FILE, keys: ['horizonFile.import.confirm'] }),
  createState('invalid', { file: BROKEN_FILE }),
]
