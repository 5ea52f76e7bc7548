import { useContext } from 'react'
import { LocalizationContext } from './useLocalization'

export function useFormatter() {
  return useContext(LocalizationContext).formatter
}
