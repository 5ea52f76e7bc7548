import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import { drawOnSkyEditor } from '../../../test/browser/support/skyEditor'
import { openFromReport } from '../navigation'

const roofFaces = [
  { tiltDeg: 35, azimuthDeg: 90, kWp: 4 },
  { tiltDeg: 35, azimuthDeg: 270, kWp: 4 },
]
const quote = { quotedPrice: 14500, quotedYearlyKWh: 7600 }
const roofPose = { azimuthDeg: 20, elevationDeg: -58, rollDeg: 0 }
const toSky = (link) => ['report.tabs.sky', `report.links.${link}`]
const toWhatIf = ['report.tabs.sunHours', 'report.links.whatIf']

function createState(name, keys, { stroke, waitForText, ...options } = {}) {
  return {
    name: `tools-${name}`,
    options: { hasDemoSites: true, ...options },
    async prepare(phone) {
      await openFromReport(phone, keys)
      if (stroke) await drawOnSkyEditor(phone, stroke)
      if (waitForText) await phone.waitForText(waitForText)
    },
  }
}

export const states = [
  createState('roof-faces', ['report.links.roofFaces'], { siteChanges: { roofFaces } }),
  createState('measure-roof', ['report.links.measureRoof'], { pose: roofPose, waitForText: '32°' }),
  createState('measure-roof-no-sensor', ['report.links.measureRoof'], { hasMotionSensor: false }),
  createState('quote-empty', ['report.links.quote']),
  createState('quote-within', ['report.links.quote'], { siteChanges: quote }),
  createState('quote-above', ['report.links.quote'], {
    siteChanges: { ...quote, quotedYearlyKWh: 9900 },
  }),
  createState('solar-access', ['report.links.solarAccess'], { siteChanges: { roofFaces } }),
  createState('customer', ['report.links.siteDetails'], {
    siteChanges: { customer: 'Customer 12', notes: 'Meter cabinet in the cellar.' },
  }),
  createState('skyline', toSky('skyline')),
  createState('overhang', toSky('overhang'), {
    stroke: { fromAzimuthDeg: 100, toAzimuthDeg: 260, elevationDeg: 55 },
  }),
  createState('trees', toSky('trees'), {
    stroke: { fromAzimuthDeg: 180, toAzimuthDeg: 240, elevationDeg: 10 },
  }),
  createState('what-if', toWhatIf, {
    stroke: { fromAzimuthDeg: 170, toAzimuthDeg: 250, elevationDeg: 8 },
  }),
  createState('what-if-unscanned', toWhatIf, {
    siteChanges: { obstruction: createEmptyObstruction() },
  }),
]
