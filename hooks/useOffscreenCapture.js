import { useEffect, useRef, useState } from 'react'
import { PixelRatio } from 'react-native'
import { runExportStep } from '../utils/export/exportError'
import { useServices } from './useServices'

const RENDER_TIMEOUT_MS = 20_000
// An image reports its load just before it is drawn.
const DRAW_DELAY_MS = 100

/**
 * Renders content off screen and captures it. Spread `hostProps` on a CaptureHost, whose child is
 * mounted only during `capturePng({ pixelWidth, imageCount })`, which resolves to the PNG's URI.
 */
export function useOffscreenCapture() {
  const { viewCapture } = useServices()
  const viewRef = useRef(null)
  const timerRef = useRef(null)
  const [request, setRequest] = useState(null)

  useEffect(() => () => clearTimeout(timerRef.current), [])

  function startTimer(onTimeout, delayMs) {
    clearTimeout(timerRef.current)
    timerRef.current = setTimeout(onTimeout, delayMs)
  }

  /** Resolves to the content's layout once it is known and every image has loaded or failed. */
  function renderContent(width, imageCount) {
    return new Promise((resolve, reject) => {
      const settledImageIds = new Set()
      let layout = null
      function resolveWhenReady() {
        if (layout && settledImageIds.size >= imageCount)
          startTimer(() => resolve(layout), DRAW_DELAY_MS)
      }
      startTimer(
        () => reject(new Error(`The view did not render within ${RENDER_TIMEOUT_MS} ms`)),
        RENDER_TIMEOUT_MS,
      )
      setRequest({
        width,
        onLayout({ nativeEvent }) {
          layout = nativeEvent.layout
          resolveWhenReady()
        },
        onImageSettled(imageId) {
          settledImageIds.add(imageId)
          resolveWhenReady()
        },
      })
    })
  }

  function capturePng({ pixelWidth, imageCount }) {
    return runExportStep('capture', async () => {
      try {
        const { width, height } = await renderContent(pixelWidth / PixelRatio.get(), imageCount)
        const pixelHeight = Math.round((pixelWidth * height) / width)
        return await viewCapture.capturePng(viewRef, { pixelWidth, pixelHeight })
      } finally {
        setRequest(null)
      }
    })
  }

  return { capturePng, hostProps: { viewRef, request } }
}
