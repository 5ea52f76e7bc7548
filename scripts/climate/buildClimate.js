// Builds the modelled grid: published annual totals, split into months by the clear-sky curve.

import path from 'node:path'
import { createRange } from '../../utils/arrays'
import { MONTH_COUNT } from '../../utils/calendar'
import { COLUMN_COUNT } from '../../utils/climate/gridFormat'
import { computeClearSkyGhi, sampleDaylight } from './clearSky'
import {
  CELL_COUNT,
  CLIMATE_ASSET_PATH,
  createLayer,
  encodeClimateAsset,
  getAnnualMean,
  getCellCenter,
  writeJsonAtomically,
} from './climateAsset'
import { readGeoTiffCellMeans, readHdf5CellMeans } from './sourceRasters'

const PROVENANCE = {
  kind: 'modelled',
  source: 'Global Solar Atlas, ERA5',
  period: null,
  credits: [
    'Global Solar Atlas, World Bank Group and Solargis (CC BY 4.0), resampled to 1°',
    'ERA5: contains modified Copernicus Climate Change Service information',
    'Linke turbidity: SoDa (Remund et al. 2003)',
    'Altitude: Mapzen terrain tiles',
  ],
}
const KWH_PER_DAY_PER_WATT = 0.024
const ALTITUDE_NO_DATA_CODE = 255

async function readSources(directory) {
  const getPath = (fileName) => path.join(directory, fileName)
  const atlasGhi = await readGeoTiffCellMeans(getPath('GSA_GHI_mean_ERA5_pixel.tif'))
  const reanalysisWatts = await readGeoTiffCellMeans(
    getPath('ERA5_surface_solar_radiation_downwards_mean.tiff'),
  )
  return {
    annualGhi: atlasGhi.map((value, cellIndex) =>
      Number.isNaN(value) ? reanalysisWatts[cellIndex] * KWH_PER_DAY_PER_WATT : value,
    ),
    linkeTurbidity: await readHdf5CellMeans(
      getPath('LinkeTurbidities.h5'),
      'LinkeTurbidity',
      (code) => code / 20,
    ),
    altitudeM: await readHdf5CellMeans(getPath('Altitude.h5'), 'Altitude', (code) =>
      code === ALTITUDE_NO_DATA_CODE ? 0 : code * 28 - 450,
    ),
  }
}

function computeLayers({ annualGhi, linkeTurbidity, altitudeM }) {
  const ghi = createLayer()
  const clearSkyGhi = createLayer()
  let monthlySamples
  for (let cellIndex = 0; cellIndex < CELL_COUNT; cellIndex++) {
    if (cellIndex % COLUMN_COUNT === 0) {
      const { lat } = getCellCenter(cellIndex)
      monthlySamples = createRange(MONTH_COUNT).map((monthIndex) => sampleDaylight(lat, monthIndex))
    }
    const offset = cellIndex * MONTH_COUNT
    const monthlyClearSky = monthlySamples.map((samples, monthIndex) =>
      computeClearSkyGhi(samples, {
        linkeTurbidity: linkeTurbidity[offset + monthIndex],
        altitudeM: altitudeM[cellIndex],
      }),
    )
    const clearSkyIndex = annualGhi[cellIndex] / getAnnualMean(monthlyClearSky)
    clearSkyGhi.set(monthlyClearSky, offset)
    ghi.set(
      monthlyClearSky.map((value) => value * clearSkyIndex),
      offset,
    )
  }
  return { ghi, clearSkyGhi, tempC: null }
}

async function buildClimate(sourceDirectory) {
  if (!sourceDirectory) throw new Error('Usage: npm run build:climate -- <source directory>')
  const layers = computeLayers(await readSources(sourceDirectory))
  writeJsonAtomically(CLIMATE_ASSET_PATH, encodeClimateAsset({ provenance: PROVENANCE, ...layers }))
  console.log(`Wrote ${CLIMATE_ASSET_PATH}`)
}

buildClimate(process.argv[2]).catch((error) => {
  console.error(error.message)
  process.exitCode = 1
})
