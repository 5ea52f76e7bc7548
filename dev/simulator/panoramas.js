import { Asset } from 'expo-asset'

/** `isReversed` turns the picture by 180°, which puts the waterfront's houses in the south. */
export const PANORAMAS = {
  waterfront: { source: require('../panoramas/sunset.jpg'), isReversed: true },
  city: { source: require('../panoramas/city.jpg') },
  courtyard: { source: require('../panoramas/courtyard.jpg') },
  forest: { source: require('../panoramas/forest.jpg') },
  sunrise: { source: require('../panoramas/sunrise.jpg') },
  sunset: { source: require('../panoramas/sunset.jpg') },
  night: { source: require('../panoramas/night.jpg') },
}

const loadedPanoramas = new Map()

async function decodePanorama({ source, isReversed }) {
  const response = await fetch(Asset.fromModule(source).uri)
  const bitmap = await createImageBitmap(await response.blob())
  const { width, height } = bitmap
  const context = new OffscreenCanvas(width, height).getContext('2d')
  for (const x of isReversed ? [-width / 2, width / 2] : [0]) context.drawImage(bitmap, x, 0)
  return context.getImageData(0, 0, width, height)
}

/** Resolves to the equirectangular RGBA pixels of the panorama `name`. */
export function loadPanorama(name) {
  if (!loadedPanoramas.has(name)) loadedPanoramas.set(name, decodePanorama(PANORAMAS[name]))
  return loadedPanoramas.get(name)
}
