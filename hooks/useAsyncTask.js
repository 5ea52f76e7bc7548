import { useRef, useState } from 'react'

const IDLE_STATE = { status: 'idle' }

/**
 * Tracks an async function that a control starts. `status` is idle, running, succeeded (with
 * `result`) or failed (with `error`). `run` never rejects, and is ignored while a run is pending.
 */
export function useAsyncTask(task) {
  const [state, setState] = useState(IDLE_STATE)
  const isRunningRef = useRef(false)

  async function run(...taskArguments) {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setState({ status: 'running' })
    try {
      setState({ status: 'succeeded', result: await task(...taskArguments) })
    } catch (error) {
      setState({ status: 'failed', error })
    } finally {
      isRunningRef.current = false
    }
  }

  return { ...state, run, reset: () => setState(IDLE_STATE) }
}
