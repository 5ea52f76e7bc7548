import { Image } from 'expo-image'
import { useServices } from '../hooks/useServices'

/** The image at `path` in the app's files. The default disk cache would outlive a deleted photo. */
export default function StoredPhoto({ path, ...imageProps }) {
  const { files } = useServices()
  return <Image source={{ uri: files.getUri(path) }} cachePolicy="none" {...imageProps} />
}
