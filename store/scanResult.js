import { MAX_PHOTO_COUNT } from '../utils/input/limits'
import { hasMappedShade } from '../utils/shade/obstruction'
import { mergeObstructions } from '../utils/shade/obstructionMerge'

/** The fields of `site` that a rescan changes. */
export function getRescanChanges(site, draft) {
  // After an interruption between saving a site and removing its draft, both hold the photos.
  const newPhotos = draft.photos.filter(({ id }) => !site.photos.some((photo) => photo.id === id))
  const headingAccuracyDeg = hasMappedShade(draft.obstruction) ? draft.headingAccuracyDeg : null
  return {
    ...draft.location,
    obstruction: mergeObstructions(site.obstruction, draft.obstruction),
    photos: [...site.photos, ...newPhotos].slice(0, MAX_PHOTO_COUNT),
    headingAccuracyDeg: headingAccuracyDeg ?? site.headingAccuracyDeg,
  }
}

export function createSiteFromDraft(draft, { name, createdAt, orientation, kWp, pricePerKWh }) {
  return {
    id: draft.siteId,
    name,
    createdAt,
    updatedAt: createdAt,
    ...draft.location,
    headingAccuracyDeg: draft.headingAccuracyDeg,
    roofFaces: [{ ...orientation, kWp }],
    pricePerKWh,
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
