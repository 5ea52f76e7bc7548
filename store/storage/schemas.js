import * as v from 'valibot'

import { LIMITS, MAX_PHOTO_COUNT, MAX_ROOF_FACE_COUNT } from '../../utils/input/limits'
import { AZIMUTH_COUNT, UNKNOWN_ELEVATION_DEG, ZENITH_DEG } from '../../utils/shade/obstruction'

// Start-up validates every site. On Hermes one v.custom() predicate is several times faster than
// a v.pipe() of checks, and than v.array() over 360 elements.

const ID_PATTERN = /^[\w-]{1,64}$/
const RELATIVE_PATH_PATTERN = /^(?:[\w-]+\/)*[\w-]+\.\w+$/
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/

function createNumberSchema({ min, max }) {
  return v.custom(
    (value) => typeof value === 'number' && value >= min && value <= max,
    (issue) => `Expected a number from ${min} to ${max}, received ${issue.received}`,
  )
}

function createTextSchema({ isRequired = false, maxLength }) {
  const minLength = isRequired ? 1 : 0
  return v.custom(
    (value) =>
      typeof value === 'string' &&
      value.length >= minLength &&
      (value.length <= maxLength || Array.from(value).length <= maxLength),
    `Expected a string of ${minLength} to ${maxLength} code points`,
  )
}

function createPatternSchema(pattern) {
  return v.custom(
    (value) => typeof value === 'string' && pattern.test(value),
    `Expected a string that matches ${pattern}`,
  )
}

function isElevationArray(values) {
  if (!Array.isArray(values) || values.length !== AZIMUTH_COUNT) return false
  const minDeg = UNKNOWN_ELEVATION_DEG
  const maxDeg = ZENITH_DEG
  for (let index = values.length - 1; index >= 0; index--) {
    const value = values[index]
    if (typeof value !== 'number' || !(value >= minDeg && value <= maxDeg)) return false
  }
  return true
}

function isFlagArray(values) {
  return (
    Array.isArray(values) &&
    values.length === AZIMUTH_COUNT &&
    values.every((value) => typeof value === 'boolean')
  )
}

const idSchema = createPatternSchema(ID_PATTERN)
const finiteSchema = v.custom(Number.isFinite, 'Expected a finite number')
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(1_000_000_000))
const timestampSchema = v.custom(
  (value) => typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && Date.parse(value) >= 0,
  'Expected an ISO 8601 timestamp in UTC',
)
const elevationsSchema = v.custom(isElevationArray, 'Expected an array of 360 elevations, -5 to 90')

const obstructionSchema = v.object({
  horizon: elevationsSchema,
  ceiling: v.nullable(elevationsSchema),
  deciduous: v.nullable(v.custom(isFlagArray, 'Expected an array of 360 booleans')),
})

const locationEntries = {
  lat: createNumberSchema({ min: -90, max: 90 }),
  lon: createNumberSchema({ min: -180, max: 180 }),
  // A GPS fix can report any altitude. One that is out of range counts as unknown.
  elevationM: v.fallback(v.nullable(createNumberSchema(LIMITS.elevationM)), null),
  timeZone: v.string(),
  isApproximate: v.optional(v.boolean(), false),
}

export const photoSchema = v.object({
  id: idSchema,
  path: createPatternSchema(RELATIVE_PATH_PATTERN),
  takenAt: timestampSchema,
  azimuthDeg: finiteSchema,
  elevationDeg: finiteSchema,
  rollDeg: finiteSchema,
  width: finiteSchema,
  height: finiteSchema,
  focalLengthPx: finiteSchema,
})

const roofFaceSchema = v.object({
  tiltDeg: createNumberSchema(LIMITS.tiltDeg),
  azimuthDeg: createNumberSchema(LIMITS.azimuthDeg),
  kWp: createNumberSchema(LIMITS.kWp),
})

const cachedReportSchema = v.object({
  yearlyKWh: finiteSchema,
  isUpperBound: v.boolean(),
  // Names the model and the climate grid of the figure; null once an input has changed.
  sourceKey: v.optional(v.nullable(v.string()), null),
})

const editableSiteEntries = {
  name: createTextSchema(LIMITS.name),
  ...locationEntries,
  headingAccuracyDeg: v.nullable(finiteSchema),
  roofFaces: v.pipe(v.array(roofFaceSchema), v.minLength(1), v.maxLength(MAX_ROOF_FACE_COUNT)),
  pricePerKWh: createNumberSchema(LIMITS.pricePerKWh),
  clearSky: v.boolean(),
  obstruction: obstructionSchema,
  photos: v.pipe(v.array(photoSchema), v.maxLength(MAX_PHOTO_COUNT)),
  customer: createTextSchema(LIMITS.customer),
  address: createTextSchema(LIMITS.address),
  notes: createTextSchema(LIMITS.notes),
  quotedYearlyKWh: v.nullable(createNumberSchema(LIMITS.quotedYearlyKWh)),
  quotedPrice: v.nullable(createNumberSchema(LIMITS.quotedPrice)),
  selfUsePct: v.nullable(createNumberSchema(LIMITS.selfUsePct)),
  exportPricePerKWh: v.nullable(createNumberSchema(LIMITS.exportPricePerKWh)),
}

export const siteSchema = v.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  ...editableSiteEntries,
  cachedReport: v.fallback(v.nullable(cachedReportSchema), null),
})

/** Returns the validated `changes`. Throws for a change that would make the site unreadable. */
export function parseSiteChanges(changes) {
  const entries = Object.entries(changes).map(([key, value]) => {
    if (!(key in editableSiteEntries)) throw new Error(`"${key}" is not an editable site field`)
    return [key, v.parse(editableSiteEntries[key], value)]
  })
  return Object.fromEntries(entries)
}

export const scanDraftSchema = v.object({
  siteId: idSchema,
  location: v.object(locationEntries),
  obstruction: obstructionSchema,
  photos: editableSiteEntries.photos,
  headingAccuracyDeg: editableSiteEntries.headingAccuracyDeg,
  headingOffsetDeg: v.optional(finiteSchema, 0),
})

/** An absent or invalid setting takes its default and resets no other setting. */
export const settingsSchema = v.object({
  hasCompletedFirstLaunch: v.fallback(v.boolean(), false),
  statsConsent: v.fallback(v.boolean(), true),
  language: v.fallback(v.nullable(v.string()), null),
  currency: v.fallback(v.nullable(createTextSchema(LIMITS.currency)), null),
  defaultKWp: v.fallback(createNumberSchema(LIMITS.kWp), 5),
  defaultPrice: v.fallback(v.nullable(createNumberSchema(LIMITS.pricePerKWh)), null),
  pitchCorrectionDeg: v.fallback(finiteSchema, 0),
  companyName: v.fallback(createTextSchema(LIMITS.companyName), ''),
  companyContact: v.fallback(createTextSchema(LIMITS.companyContact), ''),
})

export const entitlementSchema = v.object({
  pro: v.boolean(),
  receiptId: v.fallback(v.nullable(v.string()), null),
  purchasedAt: v.fallback(v.nullable(v.string()), null),
})

export const siteCounterSchema = v.object({ lastNumber: countSchema })

export const backupManifestSchema = v.object({
  lastSiteNumber: countSchema,
  siteIds: v.array(idSchema),
})
