import { fireEvent, screen } from '@testing-library/react-native'
import englishText from '../../localization/en/common'
import { createJaggedObstruction } from '../fixtures/sites'
import { readMonthKWh, readYearlyKWh, renderReport } from '../support/siteReport'

test('check 5: every clear-sky month is at least its weather-adjusted value', async () => {
  await renderReport({ obstruction: createJaggedObstruction() })
  const typicalYearlyKWh = readYearlyKWh()
  const typicalKWh = englishText.calendar.months.map(readMonthKWh)

  fireEvent.press(screen.getByRole('tab', { name: 'Clear sky' }))

  expect(readYearlyKWh()).toBeGreaterThan(typicalYearlyKWh)
  englishText.calendar.months.forEach((monthName, monthIndex) =>
    expect(readMonthKWh(monthName)).toBeGreaterThanOrEqual(typicalKWh[monthIndex]),
  )
})
