// Behaviour that depends on how the native views work, and that a browser does not reveal.

import { fireEvent, screen } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { AccessibilityInfo } from 'react-native'
import { createPhotoFixture } from '../fixtures/sites'
import { pressControl } from '../support/controls'
import { openScan, translate } from '../support/scan'
import { renderReport } from '../support/siteReport'

function adjustSlider(name, actionName) {
  const slider = screen.getByRole('adjustable', { name })
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } })
}

test.each([
  ['increment', '35°'],
  ['decrement', '25°'],
])("a screen reader's %s moves an angle slider to %s", async (actionName, expectedText) => {
  await renderReport({ roofFaces: [{ tiltDeg: 30, azimuthDeg: 180, kWp: 5 }] })
  adjustSlider('Tilt', actionName)

  expect(screen.getByLabelText('Tilt')).toHaveAccessibilityValue({ text: expectedText })
})

test("a screen reader's increment moves the time scrubber by 15 minutes", async () => {
  await openScan()
  const label = translate('scan.time.scrubber')
  const readMinuteIndex = () => screen.getByLabelText(label).findByType('RNCSlider').props.value
  const startIndex = readMinuteIndex()
  adjustSlider(label, 'increment')

  expect(readMinuteIndex()).toBe(startIndex + 15)
})

test("a screen reader announces a field's error", async () => {
  await renderReport()
  fireEvent.changeText(screen.getByLabelText(translate('report.systemSize')), 'many')
  fireEvent(screen.getByLabelText(translate('report.systemSize')), 'blur')

  const [announcement] = AccessibilityInfo.announceForAccessibility.mock.lastCall
  expect(screen.getByRole('alert')).toHaveTextContent(announcement)
})

test('no photo is copied to the image cache, where it would outlive its deletion', async () => {
  await renderReport({ photos: [createPhotoFixture()] })
  await pressControl(translate('report.tabs.sky'), 'tab')
  await pressControl(/^Photo 1/)
  await screen.findByTestId('scan-photo')

  const cachePolicies = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.cachePolicy)
  expect(new Set(cachePolicies)).toEqual(new Set(['none']))
})
