import { createTranslate } from '../../../localization/i18n'
import { getClimateProvenance } from '../../../utils/climate/climateGrid'
import { describeClimateSource } from '../../../utils/format/climateSource'

const translate = createTranslate('en')

test('a modelled grid says that its months are estimated', () => {
  const sentence = describeClimateSource(translate, {
    kind: 'modelled',
    source: 'Atlas',
    period: null,
  })

  expect(sentence).toContain('(Atlas); the months are estimated from the yearly total')
})

test('a satellite grid names its source and period', () => {
  const provenance = { kind: 'satellite', source: 'NASA POWER', period: '2001–2025' }

  expect(describeClimateSource(translate, provenance)).toBe(
    'Monthly sunshine comes from satellite measurements (NASA POWER, 2001–2025).',
  )
})

test('the bundled grid is the default', () => {
  expect(describeClimateSource(translate)).toContain(getClimateProvenance().source)
})
