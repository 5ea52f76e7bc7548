import { setTimeout as sleep } from 'node:timers/promises'

const REGIONAL_PATH = '/api/temporal/climatology/regional'
const REQUEST_TIMEOUT_MS = 120_000
const MAX_ATTEMPT_COUNT = 8
const MAX_MESSAGE_LENGTH = 300

function isTransientStatus(status) {
  return status === 408 || status === 429 || status >= 500
}

/** Retry-After holds either seconds or an HTTP date. */
function parseRetryAfterMs(header) {
  const delayMs = /^\d+$/.test(header) ? header * 1000 : Date.parse(header) - Date.now()
  return delayMs > 0 ? delayMs : 0
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

/** The `messages` field of an error response is a string or an array. */
function describeRejection(status, text) {
  const messages = [parseJsonOrNull(text)?.messages ?? []].flat().join(' ')
  return `HTTP ${status} ${messages.slice(0, MAX_MESSAGE_LENGTH)}`.trim()
}

/** Resolves to { body } or to { cause, isTransient, retryAfterMs? }. */
async function attemptRequest(url) {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
    const text = await response.text()
    if (!response.ok) {
      return {
        cause: describeRejection(response.status, text),
        isTransient: isTransientStatus(response.status),
        retryAfterMs: parseRetryAfterMs(response.headers.get('retry-after')),
      }
    }
    const body = parseJsonOrNull(text)
    return body ? { body } : { cause: 'response body is not complete JSON', isTransient: true }
  } catch (error) {
    return { cause: `network error: ${(error.cause ?? error).message}`, isTransient: true }
  }
}

/**
 * A sequential client of NASA POWER's regional climatology. Requests start at least
 * `requestIntervalMs` apart, and the delay before a retry doubles from `retryDelayMs`.
 */
export function createPowerClient({ baseUrl, requestIntervalMs, retryDelayMs, onRetry }) {
  let nextRequestMs = 0

  async function waitForRateLimit() {
    if (nextRequestMs > Date.now()) await sleep(nextRequestMs - Date.now())
    nextRequestMs = Date.now() + requestIntervalMs
  }

  async function fetchRegion(parameterName, { south, north, west, east }) {
    const url = new URL(baseUrl.replace(/\/$/, '') + REGIONAL_PATH)
    url.search = new URLSearchParams({
      parameters: parameterName,
      community: 'RE',
      format: 'JSON',
      'latitude-min': south,
      'latitude-max': north,
      'longitude-min': west,
      'longitude-max': east,
    }).toString()

    for (let attemptCount = 1; ; attemptCount++) {
      await waitForRateLimit()
      const { body, cause, isTransient, retryAfterMs = 0 } = await attemptRequest(url)
      if (body) return body
      if (!isTransient) throw new Error(cause)
      if (attemptCount === MAX_ATTEMPT_COUNT) throw new Error(`${cause} (${attemptCount} attempts)`)
      const delayMs = Math.max(retryAfterMs, retryDelayMs * 2 ** (attemptCount - 1))
      onRetry({ cause, delayMs })
      await sleep(delayMs)
    }
  }

  return { fetchRegion }
}
