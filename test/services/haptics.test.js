import * as Haptics from 'expo-haptics'
import { createHapticsService } from '../../services/haptics'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}))

test.each([
  ['playCapture', 'impactAsync', ['medium']],
  ['playSuccess', 'notificationAsync', ['success']],
  ['playSelection', 'selectionAsync', []],
])('%s calls %s, and handles its rejection', (methodName, nativeName, expectedArguments) => {
  const rejection = Promise.reject(new Error('No vibrator'))
  const catchRejection = jest.spyOn(rejection, 'catch')
  Haptics[nativeName].mockReturnValue(rejection)
  createHapticsService()[methodName]()
  expect(Haptics[nativeName]).toHaveBeenCalledWith(...expectedArguments)
  expect(catchRejection).toHaveBeenCalledTimes(1)
})
