import { useEffect } from 'react'
import { useDispatch } from 'react-redux'
import PhotoViewer from '../components/photo/PhotoViewer'
import ScreenFrame from '../components/ScreenFrame'
import { useSite } from '../hooks/useSite'
import { deletePhoto } from '../store/siteActions'

export default function PhotoViewerScreen({ navigation, route }) {
  const { siteId, photoId } = route.params
  const dispatch = useDispatch()
  const site = useSite(siteId)
  const hasPhotos = site?.photos.length > 0

  useEffect(() => {
    if (!hasPhotos) navigation.goBack()
  }, [hasPhotos, navigation])

  return (
    <ScreenFrame>
      {hasPhotos && (
        <PhotoViewer
          site={site}
          initialPhotoId={photoId}
          onDelete={(id) => dispatch(deletePhoto(siteId, id))}
        />
      )}
    </ScreenFrame>
  )
}
