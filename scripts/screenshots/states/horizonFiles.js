import { createEmptyObstruction } from '../../../utils/shade/obstruction'

const FULL_FILE = {
  name: 'Survey.hor',
  text: '-180 6\n-90 8\n-60 34\n-30 34\n-25 9\n60 12\n80 26\n120 5',
}
const HALF_FILE = { name: 'Survey.csv', text: '0;5\n60;8\n80;38\n120;38\n130;10\n180;6' }
const BROKEN_FILE = { name: 'Survey.csv', text: 'Azimuth;Height\n0;5\n90;3O\n270;8' }

/** Opens the horizon files of the first demo site, imports `file`, then taps `tapKeys`. */
function createState(name, { file, tapKeys = [], ...options } = {}) {
  return {
    name: `horizon-${name}`,
    options: { hasDemoSites: true, ...options },
    async prepare(phone) {
      const { translate } = phone
      await phone.tap('Garage roof')
      await phone.tap(translate('report.tabs.sky'))
      await phone.tap(translate('report.links.horizonFiles'))
      if (file) await phone.pickFile(translate('horizonFile.import.action'), file)
      for (const key of tapKeys) await phone.tap(translate(key))
    },
  }
}

export const states = [
  createState('files'),
  createState('unscanned', { siteChanges: { obstruction: createEmptyObstruction() } }),
  createState('preview', { file: FULL_FILE }),
  createState('origin', { file: HALF_FILE, tapKeys: ['horizonFile.import.origins.south'] }),
  createState('imported', { file: FULL_FILE, tapKeys: ['horizonFile.import.confirm'] }),
  createState('invalid', { file: BROKEN_FILE }),
]
