import { Image } from 'expo-image'
import { useState } from 'react'
import { useServices } from '../../hooks/useServices'
import SkyDiagram from '../SkyDiagram'

const SIZE = 64

/** The site's first photo or, without one or when its file is missing, its sky diagram. */
export default function SiteThumbnail({ site }) {
  const { files } = useServices()
  const [missingPath, setMissingPath] = useState(null)
  const path = site.photos[0]?.path
  if (!path || path === missingPath) return <SkyDiagram site={site} size={SIZE} />

  return (
    <Image
      testID="site-photo"
      source={{ uri: files.getUri(path) }}
      style={{ width: SIZE, height: SIZE, borderRadius: SIZE / 2 }}
      onError={() => setMissingPath(path)}
    />
  )
}
