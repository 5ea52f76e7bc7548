import { createContext, useMemo } from 'react'
import { useSelector } from 'react-redux'
import { createTranslate } from '../localization/i18n'
import { resolveLanguage } from '../localization/languages'
import { selectSettings } from '../store/settingsSlice'
import { createFormatter } from '../utils/format/formatter'
import { useServices } from './useServices'

export const LocalizationContext = createContext(null)

/** Builds the value of LocalizationContext from the settings and the device's locale. */
export function useLocalization() {
  const { locale: localeService } = useServices()
  const chosenLanguage = useSelector((state) => selectSettings(state).language)
  const currency = useSelector((state) => selectSettings(state).currency)

  return useMemo(() => {
    const locale = localeService.getLocale()
    const language = resolveLanguage(chosenLanguage, locale.languageCodes)
    const translate = createTranslate(language)
    return { language, translate, formatter: createFormatter({ translate, locale, currency }) }
  }, [localeService, chosenLanguage, currency])
}
