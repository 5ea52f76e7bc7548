import { screen } from '@testing-library/react-native'
import { dragSlider, readChartPaths, readMonthKWh, renderReport } from '../support/siteReport'

test('check 6: moving tilt from 30 to 60 updates the chart during the drag', async () => {
  await renderReport({ roofFaces: [{ tiltDeg: 30, azimuthDeg: 180, kWp: 5 }] })
  const [juneKWh, decemberKWh] = ['June', 'December'].map(readMonthKWh)
  const chartPaths = readChartPaths()

  dragSlider('Tilt', 60)

  expect(screen.getByText('60°')).toBeOnTheScreen()
  expect(readChartPaths()).not.toEqual(chartPaths)
  expect(readMonthKWh('June')).toBeLessThan(juneKWh)
  expect(readMonthKWh('December')).toBeGreaterThan(decemberKWh)
})
