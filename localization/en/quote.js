export default {
  title: 'Check a quote',
  intro:
    'Type the figures from the quote. Sunsill compares them with its own estimate for %{size} on this spot.',
  energy: 'Quoted energy a year',
  price: 'Total price',
  verdict: {
    none: 'Sunsill expects %{energy} kWh a year',
    within: 'The quote is realistic',
    above: 'The quote looks too high',
    below: 'The quote is cautious',
  },
  verdictBody: {
    none: 'A realistic quote lies between %{low} and %{high} kWh.',
    within: 'It is within the likely range of %{low} to %{high} kWh a year.',
    above:
      'It is above the likely range of %{low} to %{high} kWh a year. Ask the installer how shade was counted.',
    below:
      'It is below the likely range of %{low} to %{high} kWh a year. Check that it is for the same system size.',
  },
  upperBound:
    'Part of the sun’s path is not scanned and counts as open sky, so the real yield can be lower.',
  quoteMarker: 'Quote',
  yearlyValue: 'Value a year',
  costPerKWp: 'Cost per kWp',
  payback: 'Pays back in',
  quotedPayback: 'By the quote’s own figure',
  years: '%{years} years',
  paybackNote:
    'Payback is the price divided by the yearly value, without interest, subsidies or price changes.',
  selfUse: {
    title: 'If you sell part of the power',
    share: 'Share you use yourself',
    exportPrice: 'Price per kWh sold',
    note: 'Optional. Without a share, every kWh is worth %{price}. With it, the report’s yearly value changes too.',
  },
}
