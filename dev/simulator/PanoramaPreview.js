import { useEffect, useRef } from 'react'
import { View } from 'react-native'
import { toDegrees } from '../../utils/angles'
import { createViewport } from '../../utils/orientation/fieldOfView'
import { drawView } from './canvasImages'
import { FOCAL_LENGTH_35_MM } from './photoFraming'

/** The panoramas have fewer pixels per degree than a screen, so a smaller canvas loses nothing. */
const CANVAS_SCALE = 0.5
const CANVAS_STYLE = { width: '100%', height: '100%', cursor: 'grab', touchAction: 'none' }

function getViewport(canvas, scale) {
  const size = { width: canvas.clientWidth * scale, height: canvas.clientHeight * scale }
  return createViewport(size, FOCAL_LENGTH_35_MM)
}

/** The camera picture. It is redrawn only when the pose, the panorama or its size changes. */
export default function PanoramaPreview({ world, style, onResize }) {
  const canvasRef = useRef(null)
  const pointerRef = useRef(null)

  useEffect(() => {
    const canvas = canvasRef.current
    let frameId = null
    function scheduleDraw() {
      cancelAnimationFrame(frameId)
      frameId = requestAnimationFrame(async () => {
        if (canvas.clientWidth === 0 || canvas.clientHeight === 0) return
        const viewport = getViewport(canvas, CANVAS_SCALE)
        await drawView(canvas, world.getSettings().panorama, { pose: world.getPose(), viewport })
        canvas.dataset.isDrawn = 'true'
      })
    }
    const observer = new ResizeObserver(() => {
      if (canvas.clientWidth > 0) onResize(getViewport(canvas, 1))
      scheduleDraw()
    })
    observer.observe(canvas)
    const unsubscribe = world.subscribe(scheduleDraw)
    return () => {
      cancelAnimationFrame(frameId)
      observer.disconnect()
      unsubscribe()
    }
  }, [world, onResize])

  function handlePointerDown({ clientX, clientY, pointerId }) {
    canvasRef.current.setPointerCapture(pointerId)
    pointerRef.current = { clientX, clientY }
  }

  function handlePointerMove({ clientX, clientY }) {
    if (!pointerRef.current) return
    const degreesPerPx = toDegrees(1 / getViewport(canvasRef.current, 1).focalLengthPx)
    world.turnPhone({
      azimuthDeg: (pointerRef.current.clientX - clientX) * degreesPerPx,
      elevationDeg: (clientY - pointerRef.current.clientY) * degreesPerPx,
    })
    pointerRef.current = { clientX, clientY }
  }

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        data-testid="camera-preview"
        style={CANVAS_STYLE}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onLostPointerCapture={() => (pointerRef.current = null)}
      />
    </View>
  )
}
