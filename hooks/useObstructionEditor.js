import { useRef, useState } from 'react'

/**
 * Edits an obstruction stroke by stroke, with undo. `editObstruction(obstruction, from, to)`
 * applies one move; `onCommit` receives the result when the finger lifts. `displayedObstruction`
 * includes the stroke in progress, and `editorProps` go to SkyEditor.
 */
export function useObstructionEditor({ obstruction, editObstruction, onCommit }) {
  const [history, setHistory] = useState([])
  const [draft, setDraft] = useState(null)
  // Several moves can arrive between two renders.
  const draftRef = useRef(null)

  function updateDraft(nextDraft) {
    draftRef.current = nextDraft
    setDraft(nextDraft)
  }

  function commit(nextObstruction) {
    setHistory([...history, obstruction])
    onCommit(nextObstruction)
  }

  function undo() {
    setHistory(history.slice(0, -1))
    onCommit(history.at(-1))
  }

  const editorProps = {
    onStroke: (from, to) => updateDraft(editObstruction(draftRef.current ?? obstruction, from, to)),
    onStrokeEnd() {
      commit(draftRef.current)
      updateDraft(null)
    },
  }
  const canUndo = history.length > 0
  return { displayedObstruction: draft ?? obstruction, editorProps, canUndo, undo, commit }
}
