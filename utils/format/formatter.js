import { createNumberFormat } from './numberFormat'
import { createTimeFormat } from './timeFormat'

/** `locale` is the locale service's result; `currency` overrides the region's symbol. */
export function createFormatter({ translate, locale, currency }) {
  return {
    ...createNumberFormat({ translate, locale, currency: currency ?? locale.currencySymbol }),
    ...createTimeFormat({ translate, locale }),
  }
}
