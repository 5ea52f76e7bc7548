import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { selectSettings } from '../store/settingsSlice'
import { getPaper } from '../utils/export/paper'
import { createReportDocument } from '../utils/export/reportDocument'
import { useFormatter } from './useFormatter'
import { useServices } from './useServices'
import { useToday } from './useToday'
import { useTranslation } from './useTranslation'

/** The exported report of a site, laid out for the region's paper. */
export function useReportDocument(site, { isPaged, shouldIncludeCoordinates }) {
  const { locale } = useServices()
  const settings = useSelector(selectSettings)
  const translate = useTranslation()
  const formatter = useFormatter()
  const localDate = useToday(site.timeZone)

  return useMemo(() => {
    const paper = getPaper(locale.getLocale().regionCode)
    const options = { site, settings, localDate, isPaged, shouldIncludeCoordinates }
    return createReportDocument({ ...options, paper, translate, formatter })
  }, [locale, site, settings, localDate, isPaged, shouldIncludeCoordinates, translate, formatter])
}
