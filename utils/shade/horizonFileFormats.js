// Writes a horizon in the import format of each planning tool. All of them expect decimal points
// and elevations from 0 to 90, so unknown sky and a skyline below the horizontal are written as 0.

import { createRange } from '../arrays'
import { AZIMUTH_COUNT, getAzimuthIndex } from './obstruction'

function formatElevation(horizon, azimuthDeg) {
  return String(Math.max(0, Math.round(10 * horizon[getAzimuthIndex(azimuthDeg)]) / 10))
}

/** Rows from -180 to 180, where 0 is south and -90 is east. */
function listSouthOriginRows(horizon, delimiter) {
  return createRange(AZIMUTH_COUNT + 1).map(
    (azimuthDeg) => azimuthDeg - 180 + delimiter + formatElevation(horizon, azimuthDeg),
  )
}

/** `shareType` is a file type of the sharing service. */
export const HORIZON_FORMATS = {
  pvgis: {
    toolName: 'PVGIS',
    extension: 'txt',
    shareType: 'text',
    listLines: (horizon) =>
      createRange(AZIMUTH_COUNT).map((azimuthDeg) => formatElevation(horizon, azimuthDeg)),
  },
  pvsol: {
    toolName: 'PV*SOL',
    extension: 'hor',
    shareType: 'data',
    listLines: (horizon) => listSouthOriginRows(horizon, ' '),
  },
  pvsyst: {
    toolName: 'PVsyst',
    extension: 'csv',
    shareType: 'csv',
    listLines: (horizon) => [
      'Azimuth (clockwise from south);Height',
      ...listSouthOriginRows(horizon, ';'),
    ],
  },
}

/** `formatName` is a key of HORIZON_FORMATS. Lines end in CRLF, as the Windows tools expect. */
export function formatHorizonFile(horizon, formatName) {
  return `${HORIZON_FORMATS[formatName].listLines(horizon).join('\r\n')}\r\n`
}
