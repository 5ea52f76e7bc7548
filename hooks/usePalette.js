import { createContext, useContext } from 'react'
import { colors } from '../components/theme'

/** Provide `nightColors` or `printColors` to recolour every shared component below. */
export const PaletteContext = createContext(colors)

export function usePalette() {
  return useContext(PaletteContext)
}
