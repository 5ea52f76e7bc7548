import { createCrashesService } from '../../services/crashes'

const { ErrorUtils } = globalThis
const originalHandler = ErrorUtils.getGlobalHandler()
const error = new TypeError('undefined is not a function')
let previousHandler

function raiseFatalError(listener) {
  createCrashesService().subscribe(listener)
  ErrorUtils.reportFatalError(error)
}

beforeEach(() => {
  jest.useFakeTimers()
  previousHandler = jest.fn()
  ErrorUtils.setGlobalHandler(previousHandler)
})

afterEach(() => {
  jest.useRealTimers()
  ErrorUtils.setGlobalHandler(originalHandler)
})

test('hands the error on after the listener has finished', async () => {
  const listener = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 200)))
  raiseFatalError(listener)
  await jest.advanceTimersByTimeAsync(199)
  expect(listener).toHaveBeenCalledWith(error)
  expect(previousHandler).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(previousHandler).toHaveBeenCalledWith(error, true)
})

test.each([
  ['never finishes', () => new Promise(() => {})],
  ['throws', () => JSON.parse('{')],
])('hands the error on when the listener %s', async (_name, listener) => {
  raiseFatalError(listener)
  await jest.advanceTimersByTimeAsync(1500)
  expect(previousHandler.mock.calls).toEqual([[error, true]])
})

test('restores the previous handler on unsubscribe', () => {
  createCrashesService().subscribe(jest.fn())()
  expect(ErrorUtils.getGlobalHandler()).toBe(previousHandler)
})
