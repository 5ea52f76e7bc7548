import { useCallback, useMemo, useState } from 'react'
import { changeRoofFace } from '../utils/yield/roofFaces'
import { computeSiteReport } from '../utils/yield/siteReport'
import { useEditSite } from './useEditSite'

/**
 * The roof faces and the report of `site` during a drag. `previewFace(faceIndex, changes)` changes
 * them without the store, so that a drag re-renders nothing else in the app; `editFace` saves.
 */
export function useRoofFacePreview(site) {
  const saveChanges = useEditSite(site.id)
  const [preview, setPreview] = useState(null)

  const { roofFaces, report } = useMemo(() => {
    const faces = preview
      ? changeRoofFace(site.roofFaces, preview.faceIndex, preview.changes)
      : site.roofFaces
    return { roofFaces: faces, report: computeSiteReport({ ...site, roofFaces: faces }) }
  }, [site, preview])

  const previewFace = useCallback((faceIndex, changes) => setPreview({ faceIndex, changes }), [])
  const editFace = useCallback(
    (faceIndex, changes) => {
      saveChanges({ roofFaces: changeRoofFace(site.roofFaces, faceIndex, changes) })
      setPreview(null)
    },
    [saveChanges, site.roofFaces],
  )

  return { roofFaces, report, previewFace, editFace }
}
