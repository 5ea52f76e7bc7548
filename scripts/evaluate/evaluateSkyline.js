// Usage: npm run evaluate:skyline -- <reference directory>
// Compares the detector with the publishers' masks in sky-photos/. Errors are pooled over columns.

import path from 'node:path'
import { getMean, getPercentile, getReferenceDirectory, printHeading, printRow } from './reporting'
import { cropBelowSky, cropToSky, getSkylineErrorsPct, readSkyPhotos } from './skyPhotos'

function printErrors(title, photos, { maxMeanPct, maxPercentilePct } = {}) {
  const errorsPct = photos.flatMap(getSkylineErrorsPct)
  printHeading(`${title} (${photos.length})`)
  printRow('Mean skyline error, of the height', getMean(errorsPct), { unit: '%', max: maxMeanPct })
  printRow('90th percentile', getPercentile(errorsPct, 90), { unit: '%', max: maxPercentilePct })
}

const allPhotos = readSkyPhotos(path.join(getReferenceDirectory(), 'sky-photos'))
const isFisheye = ({ name }) => name.startsWith('fisheye_')
const photos = allPhotos.filter((photo) => !isFisheye(photo))

printErrors('Photos', photos, { maxMeanPct: 2, maxPercentilePct: 5 })
printErrors('Crops that are all sky', photos.map(cropToSky).filter(Boolean), { maxMeanPct: 3 })
printErrors('Crops with no sky', photos.map(cropBelowSky).filter(Boolean), { maxMeanPct: 3 })
if (allPhotos.some(isFisheye))
  printErrors('Reprojected fisheye photos', allPhotos.filter(isFisheye))
