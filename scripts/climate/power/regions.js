import { createRange } from '../../../utils/arrays'

/** The largest span that the API accepts on each axis. */
const REGION_SIZE_DEG = 10

/** The 648 regions that tile the globe. None crosses ±180°. */
export function listRegions() {
  return createRange(180 / REGION_SIZE_DEG).flatMap((rowIndex) =>
    createRange(360 / REGION_SIZE_DEG).map((columnIndex) => {
      const south = rowIndex * REGION_SIZE_DEG - 90
      const west = columnIndex * REGION_SIZE_DEG - 180
      return { south, north: south + REGION_SIZE_DEG, west, east: west + REGION_SIZE_DEG }
    }),
  )
}

export function listCellCenters({ south, west }) {
  return createRange(REGION_SIZE_DEG ** 2).map((index) => ({
    lat: south + Math.floor(index / REGION_SIZE_DEG) + 0.5,
    lon: west + (index % REGION_SIZE_DEG) + 0.5,
  }))
}
