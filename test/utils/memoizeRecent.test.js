import { memoizeRecent } from '../../utils/memoizeRecent'

test('evicts the least recently used arguments', () => {
  const compute = jest.fn((name) => ({ name }))
  const getEntry = memoizeRecent(compute, 2)
  for (const name of ['first', 'second', 'first', 'third', 'first', 'second']) getEntry(name)
  expect(compute.mock.calls.flat()).toEqual(['first', 'second', 'third', 'second'])
})
