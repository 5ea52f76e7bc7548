import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics'
import { createHapticsService } from '../../services/haptics'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}))

test.each([
  ['playCapture', impactAsync, ['medium']],
  ['playSuccess', notificationAsync, ['success']],
  ['playSelection', selectionAsync, []],
])('%s plays its effect and handles a rejection', (methodName, playEffect, expectedArguments) => {
  const rejection = Promise.reject(new Error('No vibrator'))
  const catchRejection = jest.spyOn(rejection, 'catch')
  playEffect.mockReturnValue(rejection)
  createHapticsService()[methodName]()
  expect(playEffect).toHaveBeenCalledWith(...expectedArguments)
  expect(catchRejection).toHaveBeenCalledTimes(1)
})
