import { useContext } from 'react'
import { LocalizationContext } from './useLocalization'

export function useTranslation() {
  return useContext(LocalizationContext).translate
}
