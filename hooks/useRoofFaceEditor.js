import { useCallback, useMemo, useState } from 'react'
import { useDispatch } from 'react-redux'
import { editSite } from '../store/siteActions'
import { changeRoofFace } from '../utils/yield/roofFaces'
import { computeSiteReport } from '../utils/yield/siteReport'

/**
 * The selected roof face and the live report. `previewFace` changes them without the store, so
 * that a drag re-renders nothing else in the app; `editFace` saves.
 */
export function useRoofFaceEditor(site) {
  const dispatch = useDispatch()
  const [selectedIndex, selectFace] = useState(0)
  const [previewChanges, previewFace] = useState(null)
  // Another screen can remove the selected face.
  const faceIndex = Math.min(selectedIndex, site.roofFaces.length - 1)

  const { face, report } = useMemo(() => {
    const roofFaces = changeRoofFace(site.roofFaces, faceIndex, previewChanges)
    return { face: roofFaces[faceIndex], report: computeSiteReport({ ...site, roofFaces }) }
  }, [site, faceIndex, previewChanges])

  const editFace = useCallback(
    (changes) => {
      dispatch(editSite(site.id, { roofFaces: changeRoofFace(site.roofFaces, faceIndex, changes) }))
      previewFace(null)
    },
    [dispatch, site.id, site.roofFaces, faceIndex],
  )

  return { report, face, faceIndex, selectFace, previewFace, editFace }
}
