import { Asset, requestPermissionsAsync } from 'expo-media-library'

const IS_WRITE_ONLY = true

export function createGalleryService() {
  return {
    async saveImage(uri) {
      const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, [])
      if (!granted) return 'denied'
      // Android finds no media type, and so refuses the file, when its name has these characters.
      await Asset.create(uri.replace(/[+,]/g, (character) => encodeURIComponent(character)))
      return 'saved'
    },
  }
}
