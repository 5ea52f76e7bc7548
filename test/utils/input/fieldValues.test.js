import { parseNumberField, parseTextField } from '../../../utils/input/fieldValues'
import { LIMITS } from '../../../utils/input/limits'

test.each([
  ['  Roof ', { value: 'Roof' }],
  ['   ', { errorCode: 'required' }],
  ['a'.repeat(41), { errorCode: 'tooLong' }],
  ['🌞'.repeat(40), { value: '🌞'.repeat(40) }],
])('the name %j gives %j', (text, expectedResult) => {
  expect(parseTextField(text, LIMITS.name)).toEqual(expectedResult)
})

test.each([
  ['9,8', { value: 9.8 }],
  ['', { errorCode: 'required' }],
  ['large', { errorCode: 'notNumber' }],
  ['0.05', { errorCode: 'tooSmall' }],
  ['1001', { errorCode: 'tooLarge' }],
])('the system size %j gives %j', (text, expectedResult) => {
  expect(parseNumberField(text, LIMITS.kWp, '.')).toEqual(expectedResult)
})

test('an empty optional number is null', () => {
  expect(parseNumberField('', LIMITS.quotedPrice, '.')).toEqual({ value: null })
})
