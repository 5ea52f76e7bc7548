import { createSearch } from '../../../utils/input/searchText'

const NAMES = ['Dach Süd, Hauptstraße 4', 'Łódź warehouse', 'Vegetable bed']
const search = createSearch(NAMES, (name) => name)

test.each([
  ['accents and case', 'SUD', NAMES[0]],
  ['letters without a decomposition', 'lodz', NAMES[1]],
  ['the spelling of ß', 'hauptstrasse', NAMES[0]],
  ['word order', ' bed  veg', NAMES[2]],
])('a search ignores %s', (_kind, query, expectedName) => {
  expect(search(query)).toEqual([expectedName])
})

test('every word of the query must match', () => {
  expect(search('vegetable roof')).toEqual([])
})

test('a blank query matches everything', () => {
  expect(search('  ')).toEqual(NAMES)
})
