/**
 * The storage under the memory files. `entries` maps an absolute URI to its bytes, or to null for
 * a directory. Every mutation is a sequence of steps, and a fault can be injected before each one.
 */
export function createMemoryDisk({ entries = new Map(), onChange } = {}) {
  let stepCount = 0
  let fault = null
  let isInterrupted = false
  let isFull = false

  function listTree(uri) {
    return [...entries.keys()].filter((key) => key === uri || key.startsWith(`${uri}/`))
  }

  function setEntry(uri, bytes) {
    const parentUri = uri.slice(0, uri.lastIndexOf('/'))
    if (!parentUri.endsWith('/') && !entries.has(parentUri)) setEntry(parentUri, null)
    entries.set(uri, bytes)
    onChange?.(uri, bytes)
  }

  function removeTree(uri) {
    for (const key of listTree(uri)) {
      entries.delete(key)
      onChange?.(key, undefined)
    }
  }

  function readFile(uri) {
    const bytes = entries.get(uri)
    if (!bytes) throw new Error(`No file at ${uri}`)
    return bytes
  }

  /** Yields first, so that concurrent operations interleave as they do on a phone. */
  async function runStep(operation, uri, mutate) {
    await Promise.resolve()
    stepCount += 1
    if (fault?.shouldFail({ operation, uri, stepNumber: stepCount })) {
      isInterrupted ||= fault.isFatal
      throw new Error(`Injected failure in ${operation} of ${uri}`)
    }
    if (isInterrupted) throw new Error(`The process is interrupted before ${operation} of ${uri}`)
    mutate()
  }

  function assertFreeSpace(uri) {
    if (isFull) throw new Error(`No space left on device for ${uri}`)
  }

  function scheduleFault(stepOffset, isFatal) {
    const failingStepNumber = stepCount + stepOffset
    fault = { isFatal, shouldFail: ({ stepNumber }) => stepNumber === failingStepNumber }
  }

  const faults = {
    getStepCount: () => stepCount,
    /** Only the step `stepOffset` steps from now (1 = the next) fails. */
    failAtStep: (stepOffset) => scheduleFault(stepOffset, false),
    /** That step and all later ones fail, as if the process had been killed. */
    interruptAtStep: (stepOffset) => scheduleFault(stepOffset, true),
    /** Fails every step for which `shouldFail({ operation, uri })` is true. */
    failWhen(shouldFail) {
      fault = { isFatal: false, shouldFail }
    },
    /** While the disk is full, a write truncates its file and then fails. */
    setDiskFull(isDiskFull) {
      isFull = isDiskFull
    },
    clearFaults() {
      fault = null
      isInterrupted = false
      isFull = false
    },
  }

  return { entries, faults, listTree, setEntry, removeTree, readFile, runStep, assertFreeSpace }
}
