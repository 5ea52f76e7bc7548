import { fireEvent, screen } from '@testing-library/react-native'
import calendar from '../../localization/en/calendar'
import { createJaggedObstruction } from '../fixtures/sites'
import { readMonthKWh, readYearlyKWh, renderReport } from '../support/siteReport'

test('check 5: every clear-sky month is at least its weather-adjusted value', async () => {
  await renderReport({ obstruction: createJaggedObstruction() })
  const typicalYearlyKWh = readYearlyKWh()
  const typicalKWh = calendar.months.map(readMonthKWh)

  fireEvent.press(screen.getByRole('tab', { name: 'Clear sky' }))

  expect(readYearlyKWh()).toBeGreaterThan(typicalYearlyKWh)
  calendar.months.forEach((monthName, monthIndex) =>
    expect(readMonthKWh(monthName)).toBeGreaterThanOrEqual(typicalKWh[monthIndex]),
  )
})
