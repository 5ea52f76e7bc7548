import { useFormatter } from './useFormatter'
import { useTranslation } from './useTranslation'

/** The `context` parameter of utils/format/lightText. */
export function useTimeTextContext(timeZone) {
  return { translate: useTranslation(), formatter: useFormatter(), timeZone }
}
