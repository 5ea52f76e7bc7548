import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

const EMBEDDED_JPEG_QUALITY = 0.75

/**
 * Resizes `source` (a URI or an image reference) through each of `sizes`, and saves a temporary
 * JPEG. Its pixels are upright and it has no metadata. Resolves to { uri, width, height }.
 */
export async function saveResizedJpeg(source, sizes, quality) {
  const context = ImageManipulator.manipulate(source)
  let image
  try {
    sizes.forEach((size) => context.resize(size))
    image = await context.renderAsync()
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    })
    return { uri, width, height }
  } finally {
    image?.release()
    context.release()
  }
}

/** Resolves to `read(file)` and deletes the file. */
export async function consumeTemporaryFile(uri, read) {
  const file = new File(uri)
  try {
    return await read(file)
  } finally {
    file.delete()
  }
}

export function createImagesService() {
  return {
    async readResizedBase64(uri, { width, height }) {
      const size = { width: Math.round(width), height: Math.round(height) }
      const image = await saveResizedJpeg(uri, [size], EMBEDDED_JPEG_QUALITY)
      return consumeTemporaryFile(image.uri, (file) => file.base64())
    },
  }
}
