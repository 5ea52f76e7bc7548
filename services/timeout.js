/**
 * Rejects when `promise` has not settled after `timeoutMs`. A native call cannot be cancelled, so
 * `onLateResult` receives a result that arrives afterwards and frees it.
 */
export function limitDuration(promise, { operationName, timeoutMs, onLateResult }) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`${operationName} timed out after ${timeoutMs} ms`))
      promise.then(onLateResult).catch(() => {})
    }, timeoutMs)
    promise.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}
