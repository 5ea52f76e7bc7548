import { render, screen, within } from '@testing-library/react-native'
import { Pressable, Text } from 'react-native'
import { createJaggedObstruction, createPhotoFixture, createSiteFixture } from '../fixtures/sites'
import { pressControl } from '../support/controls'
import { launchApp, renderApp } from '../support/renderApp'

const REPORT = [/^Garage roof/]
const SUN_HOURS = [...REPORT, ['Sun hours', 'tab']]
const SKY = [...REPORT, ['Sky', 'tab']]

/** The controls that lead from Sites to each screen. */
const SCREEN_PATHS = {
  Sites: [],
  Scan: ['New scan'],
  'Scan, mapping': ['New scan', 'Map shade'],
  'Scan, menu': ['New scan', 'More options'],
  'Scan, aligning': ['New scan', 'Align'],
  'Report, yield': REPORT,
  'Report, sun hours': SUN_HOURS,
  'Report, sky': SKY,
  'Photo viewer': [...SKY, /^Photo 1/],
  'Light times': [...SUN_HOURS, 'Light times'],
  'Date picker': [...SUN_HOURS, 'Light times', 'Choose a date'],
  Export: [...REPORT, 'Export report'],
  'Roof faces': [...REPORT, 'Roof faces'],
  'Measure the roof': [...REPORT, 'Measure the roof'],
  Quote: [...REPORT, 'Check a quote'],
  'Solar access': [...REPORT, /^Solar access/],
  'Customer and notes': [...REPORT, 'Customer and notes'],
  'What if': [...SUN_HOURS, 'What if'],
  'Shade editor': [...SKY, 'Overhang'],
  'Horizon files': [...SKY, 'Import or export a horizon'],
  Settings: ['Settings'],
  Upgrade: ['Settings', 'Sunsill Pro'],
  Language: ['Settings', /^Language/],
  Company: ['Settings', 'Company details'],
  Backup: ['Settings', 'Back up and restore'],
  Privacy: ['Settings', 'Privacy'],
  'Sensor check': ['Settings', 'Sensor check'],
  About: ['Settings', 'About'],
}

function isControl({ type, props }) {
  const isInteractive = props.onClick || props.onAccessibilityAction || type === 'TextInput'
  return typeof type === 'string' && Boolean(isInteractive) && props.accessible !== false
}

function isDescribed({ type, props }) {
  const hasRole = type === 'TextInput' || props.role || props.accessibilityRole
  return hasRole && (props['aria-label'] || props.accessibilityLabel)
}

/** The text inside each control that lacks a role or a label. */
function listUndescribedControls() {
  return screen.UNSAFE_root.findAll(isControl)
    .filter((control) => !isDescribed(control))
    .map((control) =>
      within(control)
        .queryAllByText(/./)
        .map((text) => text.props.children),
    )
}

test('the audit finds a control without a label', () => {
  render(
    <Pressable role="button" onPress={() => {}}>
      <Text>Unlabelled</Text>
    </Pressable>,
  )
  expect(listUndescribedControls()).toEqual([['Unlabelled']])
})

test('every control of First launch has a role and a label', async () => {
  await launchApp()
  expect(listUndescribedControls()).toEqual([])
})

test.each(Object.entries(SCREEN_PATHS))(
  'every control of %s has a role and a label',
  async (_name, path) => {
    const site = createSiteFixture({
      obstruction: createJaggedObstruction(),
      photos: [createPhotoFixture()],
    })
    await renderApp({ sites: [site] })

    for (const step of path) await pressControl(...[step].flat())

    expect(listUndescribedControls()).toEqual([])
  },
)
