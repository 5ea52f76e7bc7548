import { createSiteFixture } from '../test/fixtures/sites'
import { createRange } from '../utils/arrays'
import { MS_PER_DAY, MS_PER_HOUR } from '../utils/calendar'
import { createGardenHorizon, createWaterfrontHorizon } from './demoSkylines'

const MUNICH = { lat: 48.14, lon: 11.58, elevationM: 519, timeZone: 'Europe/Berlin' }

function createDemoSite({ id, name, timeMs, horizon, roofFace }) {
  const timestamp = new Date(timeMs).toISOString()
  return createSiteFixture({
    ...MUNICH,
    id,
    name,
    createdAt: timestamp,
    updatedAt: timestamp,
    roofFaces: [roofFace],
    pricePerKWh: 0.32,
    obstruction: { horizon, ceiling: null, deciduous: null },
    photos: [],
  })
}

/** Four sites in Munich, newest first. The first has the skyline of the waterfront panorama. */
export function createDemoSites(now) {
  const getTimeMs = (ageDays) => now.getTime() - MS_PER_HOUR - ageDays * MS_PER_DAY
  return [
    {
      id: 'demo-1',
      name: 'Garage roof',
      timeMs: getTimeMs(0),
      horizon: createWaterfrontHorizon(),
      roofFace: { tiltDeg: 30, azimuthDeg: 140, kWp: 8.4 },
    },
    {
      id: 'demo-2',
      name: 'Vegetable bed',
      timeMs: getTimeMs(6),
      horizon: createGardenHorizon([
        ['house', 20, 70, 30],
        ['tree', 105, 34, 27],
        ['tree', 215, 44, 33],
        ['house', 290, 46, 19],
      ]),
      roofFace: { tiltDeg: 0, azimuthDeg: 180, kWp: 4.5 },
    },
    {
      id: 'demo-3',
      name: 'Site 2',
      timeMs: getTimeMs(18),
      horizon: createGardenHorizon([
        ['house', 60, 80, 44],
        ['tree', 160, 26, 22],
        ['tree', 310, 36, 41],
      ]),
      roofFace: { tiltDeg: 35, azimuthDeg: 195, kWp: 4 },
    },
    {
      id: 'demo-4',
      name: 'Site 1',
      timeMs: getTimeMs(23),
      horizon: createGardenHorizon([
        ['tree', 10, 50, 52],
        ['house', 130, 56, 36],
        ['tree', 205, 30, 47],
        ['house', 265, 50, 40],
      ]),
      roofFace: { tiltDeg: 25, azimuthDeg: 230, kWp: 5 },
    },
  ].map(createDemoSite)
}

/** `siteCount` sites that differ in skyline and roof, the same on every call. */
export function generateSites(siteCount, now) {
  return createRange(siteCount).map((index) =>
    createDemoSite({
      id: `generated-${index + 1}`,
      name: `Customer ${siteCount - index}`,
      timeMs: now.getTime() - 30 * MS_PER_DAY - index * 7 * MS_PER_HOUR,
      horizon: createGardenHorizon([
        ['house', (index * 67) % 360, 40 + (index % 30), 18 + ((index * 7) % 22)],
        ['tree', (index * 151 + 120) % 360, 24 + (index % 17), 20 + ((index * 11) % 30)],
      ]),
      roofFace: {
        tiltDeg: 15 + ((index * 5) % 35),
        azimuthDeg: 110 + ((index * 23) % 140),
        kWp: 3 + (index % 12),
      },
    }),
  )
}
