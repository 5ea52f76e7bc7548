import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { createKeepAwakeService } from '../../services/keepAwake'

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}))

const flushPromises = () => new Promise((resolve) => setTimeout(resolve))

beforeEach(() => jest.clearAllMocks())

test('releases one lock without releasing another', async () => {
  const keepAwake = createKeepAwakeService()
  const deactivateFirst = keepAwake.activate()
  keepAwake.activate()
  deactivateFirst()
  await flushPromises()
  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls
  expect(secondTag).not.toBe(firstTag)
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]])
})

test('does not release a lock that was refused', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No current activity'))
  createKeepAwakeService().activate()()
  await flushPromises()
  expect(deactivateKeepAwake).not.toHaveBeenCalled()
})
