import { getPhotoPath } from '../../../store/storage/paths'
import { openFromReport, tapKey } from '../navigation'

function getCenter({ page }) {
  const { width, height } = page.viewportSize()
  return { x: width / 2, y: height / 2 }
}

/** Opens the second photo of the first demo site, then runs `prepare`. */
function createState(name, { prepare, ...options } = {}) {
  return {
    name: `photo-${name}`,
    options: { hasDemoSites: true, photoCount: 4, ...options },
    async prepare(phone) {
      const { translate } = phone
      const bearing = `193°\u00a0${translate('general.compassPoints')[4]}`
      await openFromReport(phone, ['report.tabs.sky'])
      await phone.tap(translate('report.photos.open', { number: 2, bearing }))
      await phone.waitForText(translate('photo.overlay'))
      await prepare?.(phone)
    },
  }
}

export const states = [
  createState('overlay'),
  createState('plain', {
    photoCount: 2,
    prepare: (phone) => tapKey(phone, 'photo.overlay'),
  }),
  createState('zoomed', {
    async prepare(phone) {
      const { x, y } = getCenter(phone)
      await phone.page.waitForTimeout(500)
      await phone.page.mouse.dblclick(x, y, { delay: 40 })
    },
  }),
  createState('swiping', {
    photoCount: 12,
    prepare: (phone) =>
      phone.page.getByTestId('photo-pager').evaluate((pager) => {
        pager.style.scrollSnapType = 'none'
        pager.scrollLeft = 1.6 * pager.clientWidth
      }),
  }),
  createState('delete', { prepare: (phone) => tapKey(phone, 'general.delete') }),
  createState('missing', { files: { [getPhotoPath('demo-1', 'photo-2')]: null } }),
]
