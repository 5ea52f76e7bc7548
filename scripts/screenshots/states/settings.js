import { scrollToEnd, tapKeys } from '../navigation'

function createState(name, keys, prepare) {
  return {
    name: `settings-${name}`,
    async prepare(phone) {
      await tapKeys(phone, ['settings.title', ...keys])
      await prepare?.(phone)
    },
  }
}

export const states = [
  createState('main', []),
  createState('main-end', [], scrollToEnd),
  createState('invalid', [], (phone) => phone.fill(phone.translate('settings.defaultKWp'), '5000')),
  createState('language', ['settings.language.title']),
  createState('company', ['settings.company.title']),
  createState('privacy', ['settings.privacy.title']),
  createState('about', ['settings.about.title']),
  createState('licence-list', ['settings.about.title', 'settings.about.licenses']),
  createState('licences', ['settings.about.title', 'settings.about.licenses'], (phone) =>
    phone.tap('suncalc'),
  ),
  createState('diagnostics', ['diagnostics.title', 'diagnostics.timeCapture'], (phone) =>
    phone.waitForText(/\d\sHz/),
  ),
]
