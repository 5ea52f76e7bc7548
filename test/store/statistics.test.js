import { createCrashReport } from '../../store/crashReport'
import { updateSettings } from '../../store/settingsSlice'
import { reportCrash, trackEvent } from '../../store/statistics'
import { createFakeServices } from '../fakes/fakeServices'
import { launchStore } from '../support/launchStore'

async function launchWithSettings(settings) {
  const services = createFakeServices()
  const flush = jest.spyOn(services.analytics, 'flush')
  const app = await launchStore({
    services,
    settings: { hasCompletedFirstLaunch: true, ...settings },
  })
  return { ...app, events: services.analytics.events, flush }
}

describe('consent', () => {
  test('with consent, a launch and leaving the foreground each send the queue', async () => {
    const { services, events, flush } = await launchWithSettings()
    services.appState.setActive(false)
    expect(events).toEqual([{ name: 'app_opened', props: {} }])
    expect(flush).toHaveBeenCalledTimes(2)
  })

  test.each([{ hasCompletedFirstLaunch: false }, { statsConsent: false }])(
    'nothing is recorded or sent with %j',
    async (settings) => {
      const { dispatch, services, events, flush } = await launchWithSettings(settings)
      dispatch(trackEvent('screen_viewed', { screen: 'Sites' }))
      await dispatch(reportCrash(new Error('Uncaught')))
      services.appState.setActive(false)
      expect(events).toEqual([])
      expect(flush).not.toHaveBeenCalled()
    },
  )

  test('turning consent off clears the queue', async () => {
    const { dispatch, events } = await launchWithSettings()
    dispatch(updateSettings({ statsConsent: false }))
    expect(events).toEqual([])
  })
})

describe('allow-list', () => {
  test.each(['site_renamed', 'crash', 'constructor'])('drops the event %s', async (name) => {
    const { dispatch, events } = await launchWithSettings()
    dispatch(trackEvent(name, { name: 'Garage roof' }))
    expect(events.map((event) => event.name)).toEqual(['app_opened'])
  })

  test('drops unlisted properties and unlisted values', async () => {
    const { dispatch, events } = await launchWithSettings()
    dispatch(trackEvent('export_finished', { format: 'pdf', lat: 48.137 }))
    dispatch(trackEvent('screen_viewed', { screen: 'Garage roof' }))
    expect(events.slice(1).map((event) => event.props)).toEqual([{ format: 'pdf' }, {}])
  })
})

describe('crash report', () => {
  test('an uncaught error is recorded without its message', async () => {
    const { services, events } = await launchWithSettings()
    services.crashes.emitCrash(new RangeError('Garage roof at 48.137'))
    expect(events[1]).toMatchObject({ name: 'crash', props: { name: 'RangeError' } })
    expect(events[1].props.frames.length).toBeGreaterThan(0)
    expect(JSON.stringify(events)).not.toMatch(/Garage|48\.137|\//)
  })

  test('keeps the function and position of Hermes frames, and not their paths', () => {
    const stack = [
      'TypeError: undefined is not a function',
      '    at computeYield (address at /var/containers/Bundle/Application/6F1D/main.jsbundle:1:52311)',
      '    at forEach (native)',
      '    at index.android.bundle:12:7',
    ].join('\n')
    expect(
      createCrashReport({ name: 'TypeError', message: 'undefined is not a function', stack }),
    ).toEqual({
      name: 'TypeError',
      frames: ['computeYield:1:52311', 'anonymous:12:7'],
    })
  })

  test('drops the lines of a message that look like frames', () => {
    const error = new Error('Notes:\n    at Garage (roof:48:137)\n    at Barn (roof:11:575)')
    expect(JSON.stringify(createCrashReport(error))).not.toMatch(/Garage|Barn/)
  })

  test.each(['Garage roof', null, undefined, { name: 'Garage roof' }])(
    'reports the thrown value %j as a plain Error',
    (value) => expect(createCrashReport(value)).toEqual({ name: 'Error', frames: [] }),
  )
})
