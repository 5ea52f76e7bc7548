// A round household price per kWh in each currency, so that a first yearly value has the right
// magnitude. These are starting values that the user replaces with their tariff, not statistics.

const DEFAULT_PRICE = 0.3
const PRICES_BY_CURRENCY_CODE = {
  ARS: 150,
  BRL: 0.9,
  CAD: 0.17,
  CLP: 200,
  CNY: 0.55,
  COP: 800,
  CZK: 7,
  DKK: 2.5,
  GBP: 0.26,
  HUF: 36,
  IDR: 1500,
  INR: 7,
  JPY: 31,
  KRW: 170,
  MXN: 2,
  NOK: 1.5,
  PEN: 0.7,
  PHP: 12,
  PLN: 1.1,
  RON: 1.3,
  SEK: 2.3,
  THB: 4,
  TRY: 3,
  USD: 0.17,
  ZAR: 3.5,
}

export function getStartingPrice(currencyCode) {
  return PRICES_BY_CURRENCY_CODE[currencyCode] ?? DEFAULT_PRICE
}
