import { MAX_PHOTO_COUNT } from '../utils/input/limits'
import { mergeHorizons, ZENITH_DEG } from '../utils/shade/obstruction'

/** A scan's ceiling is ZENITH_DEG wherever it traced no overhang. */
function mergeCeilings(baseCeiling, newCeiling) {
  if (!baseCeiling || !newCeiling) return newCeiling ?? baseCeiling
  return newCeiling.map((elevationDeg, index) =>
    elevationDeg < ZENITH_DEG ? elevationDeg : baseCeiling[index],
  )
}

function mergeDeciduous(baseFlags, newFlags) {
  if (!baseFlags || !newFlags) return newFlags ?? baseFlags
  return newFlags.map((isDeciduous, index) => isDeciduous || baseFlags[index])
}

/** The fields of `site` that a rescan changes. The site keeps its location. */
export function getRescanChanges(site, draft) {
  const { horizon, ceiling, deciduous } = site.obstruction
  // After an interruption between saving a site and removing its draft, both hold the photos.
  const newPhotos = draft.photos.filter(({ id }) => !site.photos.some((photo) => photo.id === id))
  return {
    obstruction: {
      horizon: mergeHorizons(horizon, draft.obstruction.horizon),
      ceiling: mergeCeilings(ceiling, draft.obstruction.ceiling),
      deciduous: mergeDeciduous(deciduous, draft.obstruction.deciduous),
    },
    photos: [...site.photos, ...newPhotos].slice(0, MAX_PHOTO_COUNT),
    headingAccuracyDeg: draft.headingAccuracyDeg ?? site.headingAccuracyDeg,
  }
}

export function createSiteFromDraft(draft, { name, createdAt, orientation, settings }) {
  return {
    id: draft.siteId,
    name,
    createdAt,
    updatedAt: createdAt,
    ...draft.location,
    headingAccuracyDeg: draft.headingAccuracyDeg,
    roofFaces: [{ ...orientation, kWp: settings.defaultKWp }],
    pricePerKWh: settings.defaultPrice,
    clearSky: false,
    obstruction: draft.obstruction,
    photos: draft.photos,
    customer: '',
    address: '',
    notes: '',
    quotedYearlyKWh: null,
    quotedPrice: null,
    selfUsePct: null,
    exportPricePerKWh: null,
    cachedReport: null,
  }
}
