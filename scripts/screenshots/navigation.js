// Steps that several screens' states share.

export function tapKey(phone, key, values) {
  return phone.tap(phone.translate(key, values))
}

export async function tapKeys(phone, keys) {
  for (const key of keys) await tapKey(phone, key)
}

/** Scrolls the list under the centre of the smallest screen to its end. */
export async function scrollToEnd({ page }) {
  await page.mouse.move(180, 320)
  await page.mouse.wheel(0, 3000)
}

/** Opens the report of the first demo site, then taps the labels of `keys` in turn. */
export async function openFromReport(phone, keys) {
  await phone.tap('Garage roof')
  await tapKeys(phone, keys)
}
