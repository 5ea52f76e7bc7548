import { useContext } from 'react'
import { LocalizationContext } from './useLocalization'

export function useLanguage() {
  return useContext(LocalizationContext).language
}
