import { useState } from 'react'

const INITIAL_MODE = { panel: 'time', layer: 'skyline', tool: 'automatic', isTracing: false }
const OVERHANG_MODE = { panel: 'map', layer: 'overhang', tool: 'trace', isTracing: false }

/**
 * What the bottom panel shows. `panel` is time, map, compass or align. In the map panel, `layer` is
 * skyline or overhang and `tool` is automatic, trace or edit; `activeTool` is null in other panels.
 */
export function useScanMode({ initialTool, isInterrupted }) {
  const [mode, setMode] = useState(initialTool === 'overhang' ? OVERHANG_MODE : INITIAL_MODE)
  const changeMode = (changes) => setMode({ ...mode, isTracing: false, ...changes })
  // After an interruption the phone points elsewhere, so a trace must not go on by itself.
  if (isInterrupted && mode.isTracing) changeMode({})

  return {
    ...mode,
    activeTool: mode.panel === 'map' ? mode.tool : null,
    openPanel: (panel) => changeMode({ panel }),
    selectTool: (tool) => changeMode({ panel: 'map', tool }),
    selectLayer: (layer) =>
      setMode(layer === 'overhang' ? OVERHANG_MODE : { ...INITIAL_MODE, panel: 'map' }),
    toggleMapping() {
      if (mode.panel !== 'map') changeMode({ panel: 'map' })
      else if (mode.layer === 'overhang') setMode(INITIAL_MODE)
      else changeMode({ panel: 'time' })
    },
    setIsTracing: (isTracing) => changeMode({ isTracing }),
  }
}
