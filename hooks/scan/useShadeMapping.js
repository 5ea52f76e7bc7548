import { useMemo, useState } from 'react'
import { hasMappedShade } from '../../utils/shade/obstruction'
import { mergeObstructions } from '../../utils/shade/obstructionMerge'
import {
  addFrame,
  addUndoStep,
  clearMapping,
  correctMapping,
  createShadeMapping,
  drawLine,
  getMappedObstruction,
  undoLastStep,
} from '../../utils/shade/shadeMapping'

/**
 * The scan's shade. `measuredObstruction` is what this scan mapped; `obstruction` lays it over
 * `siteObstruction` in a rescan. The action functions keep their identity.
 */
export function useShadeMapping({ siteObstruction, resumedObstruction }) {
  const [mapping, setMapping] = useState(() => createShadeMapping(resumedObstruction))
  const { automatic, manual } = mapping
  const measuredObstruction = useMemo(
    () => getMappedObstruction({ automatic, manual }),
    [automatic, manual],
  )
  const obstruction = useMemo(
    () =>
      siteObstruction
        ? mergeObstructions(siteObstruction, measuredObstruction)
        : measuredObstruction,
    [siteObstruction, measuredObstruction],
  )
  const actions = useMemo(
    () => ({
      addFrame: (observation) => setMapping((current) => addFrame(current, observation)),
      beginStroke: () => setMapping(addUndoStep),
      drawStroke: (layer, directions) =>
        setMapping((current) => drawLine(current, layer, directions)),
      correct: (change) => setMapping((current) => correctMapping(current, change)),
      undo: () => setMapping(undoLastStep),
      clear: () => setMapping(clearMapping),
    }),
    [],
  )

  return {
    ...actions,
    automatic,
    measuredObstruction,
    obstruction,
    hasMeasurements: hasMappedShade(measuredObstruction),
    canUndo: mapping.history.length > 0,
  }
}
