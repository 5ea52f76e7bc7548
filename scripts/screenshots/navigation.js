// Steps that several screens' states share.

export function tapKey(phone, key, values) {
  return phone.tap(phone.translate(key, values))
}

export async function tapKeys(phone, keys) {
  for (const key of keys) await tapKey(phone, key)
}

/** Opens the report of the first demo site, then taps the labels of `keys` in turn. */
export async function openFromReport(phone, keys) {
  await phone.tap('Garage roof')
  await tapKeys(phone, keys)
}
