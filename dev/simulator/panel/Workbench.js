import { useEffect, useRef, useState } from 'react'
import ControlPanel from './ControlPanel'
import './workbench.css'

/** The phone is a frame, so that its window size and its sheets are those of a phone. */
export default function Workbench() {
  const frameRef = useRef(null)
  const [simulator, setSimulator] = useState(null)

  useEffect(() => {
    const handleReady = (event) => setSimulator(event.detail)
    window.addEventListener('sunsillready', handleReady)
    return () => window.removeEventListener('sunsillready', handleReady)
  }, [])

  function handleRestart() {
    setSimulator(null)
    frameRef.current.contentWindow.location.reload()
  }

  return (
    <main className="workbench">
      <iframe ref={frameRef} title="Simulated phone" src={window.location.href} />
      <aside>
        <h1>Simulated phone</h1>
        <p>In a scan, drag the camera picture or press the arrow keys to turn the phone.</p>
        {simulator && <ControlPanel simulator={simulator} onRestart={handleRestart} />}
      </aside>
    </main>
  )
}
