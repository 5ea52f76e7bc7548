import { act, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import App from '../../../App'
import { createRange } from '../../../utils/arrays'
import { getQuaternionMatrix } from '../../../utils/orientation/quaternion'
import { easeOrientation } from '../../../utils/orientation/smoothing'
import { projectPolygons, projectPolylines } from '../../../utils/overlay/pathProjection'
import { getEdgePointer, getLabelPosition } from '../../../utils/overlay/placement'
import { writeStoredData } from '../../fixtures/storedData'
import { createPhoneServices, PhoneSafeArea } from '../../support/renderApp'
import {
  advanceTimers,
  findControl,
  getMarkerPosition,
  openScan,
  pointCamera,
  pressKeys,
} from '../../support/scan'

jest.useFakeTimers()

async function openProfiledScan() {
  const services = createPhoneServices()
  const onRender = jest.fn()
  await writeStoredData(services.files, { settings: { hasCompletedFirstLaunch: true } })
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} SafeArea={PhoneSafeArea} />
    </Profiler>,
  )
  await pressKeys('sites.newScan')
  await findControl('general.done')
  await pointCamera(services, 155, 25)
  return { services, onRender }
}

function emitSample({ motion }, index) {
  act(() => {
    motion.emitPose({ azimuthDeg: 151 + index / 5, elevationDeg: 25, rollDeg: 0 })
    motion.emitFieldStrength(48 + index / 100)
  })
}

/** The names of the functions that `worklet` reaches and that are not worklets themselves. */
function findPlainFunctions(worklet, name) {
  if (!worklet.__workletHash) return [name]
  return Object.entries(worklet.__closure).flatMap(([key, value]) => {
    // A function that is declared below its caller is captured before it is defined.
    if (value === undefined) return [key]
    return typeof value === 'function' ? findPlainFunctions(value, key) : []
  })
}

test.each([
  ['viewing', []],
  ['automatic mapping', ['scan.toolbar.mapShade']],
  ['tracing', ['scan.toolbar.mapShade', 'scan.map.tools.trace', 'scan.map.startTracing']],
])('sensor samples cause no React render while %s', async (_name, keys) => {
  const { services, onRender } = await openProfiledScan()
  await pressKeys(...keys)
  expect(onRender).toHaveBeenCalled()
  onRender.mockClear()
  createRange(100).forEach((index) => emitSample(services, index))

  expect(onRender).not.toHaveBeenCalled()
})

test('in a second of turning the overlay follows, and only the heading text renders', async () => {
  const { services, onRender } = await openProfiledScan()
  const startX = getMarkerPosition('sun-marker').x
  onRender.mockClear()
  for (const index of createRange(50)) {
    emitSample(services, index)
    await advanceTimers(20)
  }

  expect(getMarkerPosition('sun-marker').x).toBeLessThan(startX - 50)
  expect(onRender.mock.calls.length).toBeLessThanOrEqual(4)
})

test.each(
  Object.entries({
    easeOrientation,
    getQuaternionMatrix,
    projectPolylines,
    projectPolygons,
    getLabelPosition,
    getEdgePointer,
  }),
)('%s and every function that it calls is a worklet', (name, worklet) => {
  expect(findPlainFunctions(worklet, name)).toEqual([])
})

test("every function that the mounted overlay's animated styles and props call is a worklet", async () => {
  await openScan()
  const updaters = screen.UNSAFE_root.findAll((node) => typeof node.type !== 'string')
    .flatMap((node) => [node.props.animatedProps, node.props.style].flat(Infinity))
    .map((animated) => animated?.initial?.updater)
    .filter(Boolean)

  expect(updaters.length).toBeGreaterThan(50)
  expect(updaters.flatMap((updater) => findPlainFunctions(updater, 'updater'))).toEqual([])
})
