import { useRef } from 'react'

/**
 * Touch coordinates relative to the responder: call `startTouch` on grant, then `getTouchPoint`.
 * A move's locationX cannot be used: on Android it is relative to the view now under the finger.
 */
export function useTouchPoint() {
  const originRef = useRef(null)

  function startTouch({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
    originRef.current = { x: pageX - locationX, y: pageY - locationY }
  }

  function getTouchPoint({ nativeEvent: { pageX, pageY } }) {
    return { x: pageX - originRef.current.x, y: pageY - originRef.current.y }
  }

  return { startTouch, getTouchPoint }
}
