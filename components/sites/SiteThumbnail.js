import { useState } from 'react'
import SkyDiagram from '../SkyDiagram'
import StoredPhoto from '../StoredPhoto'

const SIZE = 64

/** The site's first photo or, without one or when its file is missing, its sky diagram. */
export default function SiteThumbnail({ site }) {
  const [missingPath, setMissingPath] = useState(null)
  const path = site.photos[0]?.path
  if (!path || path === missingPath) return <SkyDiagram site={site} size={SIZE} />

  return (
    <StoredPhoto
      testID="site-photo"
      path={path}
      style={{ width: SIZE, height: SIZE, borderRadius: SIZE / 2 }}
      onError={() => setMissingPath(path)}
    />
  )
}
