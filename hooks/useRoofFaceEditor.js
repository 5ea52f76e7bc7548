import { useCallback, useState } from 'react'
import { useRoofFacePreview } from './useRoofFacePreview'

/** useRoofFacePreview for one selected face: `previewFace` and `editFace` take only the changes. */
export function useRoofFaceEditor(site) {
  const { roofFaces, report, previewFace, editFace } = useRoofFacePreview(site)
  const [selectedIndex, selectFace] = useState(0)
  // Another screen can remove the selected face.
  const faceIndex = Math.min(selectedIndex, roofFaces.length - 1)

  return {
    report,
    face: roofFaces[faceIndex],
    faceIndex,
    selectFace,
    previewFace: useCallback(
      (changes) => previewFace(faceIndex, changes),
      [previewFace, faceIndex],
    ),
    editFace: useCallback((changes) => editFace(faceIndex, changes), [editFace, faceIndex]),
  }
}
