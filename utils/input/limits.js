/** The rule of each input, shared by its field and by the schema of the stored data. */
export const LIMITS = {
  name: { isRequired: true, maxLength: 40 },
  customer: { maxLength: 80 },
  address: { maxLength: 160 },
  notes: { maxLength: 1000 },
  companyName: { maxLength: 80 },
  companyContact: { maxLength: 160 },
  currency: { isRequired: true, maxLength: 5 },

  tiltDeg: { isRequired: true, min: 0, max: 90 },
  azimuthDeg: { isRequired: true, min: 0, max: 359 },
  kWp: { isRequired: true, min: 0.1, max: 1000 },
  pricePerKWh: { isRequired: true, min: 0, max: 1_000_000 },
  exportPricePerKWh: { min: 0, max: 1_000_000 },
  selfUsePct: { min: 0, max: 100 },
  quotedYearlyKWh: { min: 1, max: 20_000_000 },
  quotedPrice: { min: 1, max: 1_000_000_000_000 },
  elevationM: { min: -500, max: 9000 },
}

export const MAX_PHOTO_COUNT = 12
export const MAX_ROOF_FACE_COUNT = 6
