import { useCallback, useEffect, useState } from 'react'

const VISIBLE_MS = 5000

/** A message that clears itself. `name` is a key of scan.notices, or null. */
export function useScanMessage() {
  const [message, setMessage] = useState(null)

  useEffect(() => {
    if (!message) return undefined
    const timeoutId = setTimeout(() => setMessage(null), VISIBLE_MS)
    return () => clearTimeout(timeoutId)
  }, [message])

  const show = useCallback((name) => setMessage({ name }), [])
  const clear = useCallback(() => setMessage(null), [])
  return { name: message?.name ?? null, show, clear }
}
