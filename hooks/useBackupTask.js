import { useEffect, useRef, useState } from 'react'
import { getBackupErrorCode } from '../store/backup/backupFormat'
import { useAsyncTask } from './useAsyncTask'
import { useKeepAwake } from './useKeepAwake'

/**
 * Runs `task({ signal, onProgress })` with the screen kept on. Leaving the screen cancels it.
 * `errorCode` is a backup error's code, 'failed' for any other error, or null.
 */
export function useBackupTask(task) {
  const controllerRef = useRef(null)
  const [progressPct, setProgressPct] = useState(0)
  const { status, result, error, run } = useAsyncTask(() => {
    controllerRef.current = new AbortController()
    setProgressPct(0)
    return task({
      signal: controllerRef.current.signal,
      // Whole percents limit the renders to 100, whatever the file's size.
      onProgress: (fraction) => setProgressPct(Math.floor(100 * fraction)),
    })
  })
  const isRunning = status === 'running'
  useKeepAwake(isRunning)
  useEffect(() => () => controllerRef.current?.abort(), [])

  return {
    isRunning,
    progressPct,
    result,
    errorCode: error ? getBackupErrorCode(error) : null,
    run,
    cancel: () => controllerRef.current.abort(),
  }
}
