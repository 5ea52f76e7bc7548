import { useState } from 'react'

/**
 * Edits an obstruction stroke by stroke, with undo. `editObstruction(obstruction, from, to)`
 * applies one move; `onCommit` receives the result when the finger lifts. Returns the `editor`
 * of EditorStage and UndoButton.
 */
export function useObstructionEditor({ obstruction, editObstruction, onCommit }) {
  const [history, setHistory] = useState([])

  function commit(nextObstruction) {
    setHistory([...history, obstruction])
    onCommit(nextObstruction)
  }

  function undo() {
    setHistory(history.slice(0, -1))
    onCommit(history.at(-1))
  }

  return { obstruction, editObstruction, canUndo: history.length > 0, undo, commit }
}
