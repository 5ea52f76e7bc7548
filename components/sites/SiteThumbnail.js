import { useState } from 'react'
import SkyDiagram from '../SkyDiagram'
import StoredPhoto from '../StoredPhoto'

const SIZE = 64

/**
 * The arcs depend on the longitude only through their times, and a degree of latitude is a third of
 * a point at this size. Nearby sites therefore share one cached set of arcs.
 */
function getThumbnailSite({ lat, obstruction }) {
  return { lat: Math.round(lat), lon: 0, timeZone: 'UTC', obstruction }
}

/** The site's first photo or, without one or when its file is missing, its sky diagram. */
export default function SiteThumbnail({ site }) {
  const [missingPath, setMissingPath] = useState(null)
  const path = site.photos[0]?.path
  if (!path || path === missingPath) return <SkyDiagram site={getThumbnailSite(site)} size={SIZE} />

  return (
    <StoredPhoto
      testID="site-photo"
      path={path}
      style={{ width: SIZE, height: SIZE, borderRadius: SIZE / 2 }}
      onError={() => setMissingPath(path)}
    />
  )
}
