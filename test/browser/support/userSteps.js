const TURN_STEP_DEG = 10

/** From Sites: traces a level skyline while turning clockwise, and ends on the new site's report. */
export async function traceNewSite(phone, { fromAzimuthDeg, toAzimuthDeg, elevationDeg }) {
  await phone.setPose({ azimuthDeg: fromAzimuthDeg, elevationDeg, rollDeg: 0 })
  await phone.tap('New scan')
  await phone.waitForCamera()
  await phone.tap('Map shade')
  await phone.tap('Trace')
  await phone.tap('Start tracing')
  for (let azimuthDeg = fromAzimuthDeg; azimuthDeg <= toAzimuthDeg; azimuthDeg += TURN_STEP_DEG) {
    await phone.setPose({ azimuthDeg })
    await phone.waitForText(new RegExp(`^${azimuthDeg}°\\s[NESW]`))
  }
  await phone.tap('Done')
  await phone.page.getByTestId('yearly-kwh').waitFor()
}

export async function readYearlyKWh({ page }) {
  return Number((await page.getByTestId('yearly-kwh').innerText()).replace(/\D/g, ''))
}
