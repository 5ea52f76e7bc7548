import { useDispatch } from 'react-redux'
import { trackEvent } from '../store/statistics'
import { createFileName } from '../utils/export/fileName'
import { createMonthlyCsv } from '../utils/export/monthlyCsv'
import { formatHorizonFile, HORIZON_FORMATS } from '../utils/shade/horizonFileFormats'
import { computeSiteReport } from '../utils/yield/siteReport'
import { useAsyncTask } from './useAsyncTask'
import { useFileExport } from './useFileExport'
import { useFormatter } from './useFormatter'
import { useTranslation } from './useTranslation'

/** An async task whose `run(formatName)` shares a key of HORIZON_FORMATS, or the 'monthly' CSV. */
export function useHorizonExport(site) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const dispatch = useDispatch()
  const { shareFile } = useFileExport()

  async function shareMonthlyCsv() {
    const suffix = translate('horizonFile.monthly.fileSuffix')
    const name = createFileName({ siteName: site.name, suffix, extension: 'csv' })
    const text = createMonthlyCsv({ site, report: computeSiteReport(site), translate, formatter })
    await shareFile({ name, text }, 'csv')
    dispatch(trackEvent('export_finished', { format: 'csv' }))
  }

  async function shareHorizon(formatName) {
    const { extension, shareType } = HORIZON_FORMATS[formatName]
    const name = createFileName({ siteName: site.name, suffix: formatName, extension })
    await shareFile(
      { name, text: formatHorizonFile(site.obstruction.horizon, formatName) },
      shareType,
    )
    dispatch(trackEvent('export_finished', { format: 'horizon' }))
  }

  return useAsyncTask((formatName) =>
    formatName === 'monthly' ? shareMonthlyCsv() : shareHorizon(formatName),
  )
}
