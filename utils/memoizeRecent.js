/** Caches the results of the last `capacity` argument lists, which are compared by identity. */
export function memoizeRecent(compute, capacity = 1) {
  const entries = []
  return (...inputs) => {
    const index = entries.findIndex((entry) =>
      entry.inputs.every((input, inputIndex) => input === inputs[inputIndex]),
    )
    const entry = index >= 0 ? entries.splice(index, 1)[0] : { inputs, result: compute(...inputs) }
    entries.unshift(entry)
    entries.splice(capacity)
    return entry.result
  }
}
