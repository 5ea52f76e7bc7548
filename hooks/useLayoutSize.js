import { useCallback, useState } from 'react'

/** Returns a view's `{ width, height }`, `initialSize` until measured, and its onLayout handler. */
export function useLayoutSize(initialSize = null) {
  const [size, setSize] = useState(initialSize)

  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A screen that is covered by another reports a width of 0.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height })
  }, [])

  return [size, handleLayout]
}
