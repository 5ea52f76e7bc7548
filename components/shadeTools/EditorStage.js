import { useRef, useState } from 'react'
import { View } from 'react-native'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import AppText from '../AppText'
import Card from '../Card'
import SkyEditor from '../SkyEditor'
import SkyLegend from '../SkyLegend'

/** Fixed, so that the diagram does not move when a stroke adds an item to the legend. */
const LEGEND_HEIGHT = 76

/** Holds the stroke in progress, so that a move re-renders the diagram and not the screen. */
function StrokeEditor({ site, editor: { obstruction, editObstruction, commit }, size }) {
  const [draft, setDraft] = useState(null)
  // Several moves can arrive between two renders.
  const draftRef = useRef(null)

  function updateDraft(nextDraft) {
    draftRef.current = nextDraft
    setDraft(nextDraft)
  }

  function handleStrokeEnd() {
    commit(draftRef.current)
    updateDraft(null)
  }

  return (
    <SkyEditor
      site={{ ...site, obstruction: draft ?? obstruction, photos: undefined }}
      size={size}
      onStroke={(from, to) =>
        updateDraft(editObstruction(draftRef.current ?? obstruction, from, to))
      }
      onStrokeEnd={handleStrokeEnd}
    />
  )
}

/** A card that gives the sky editor all the room that the screen has left, with a hint below. */
export default function EditorStage({ site, editor, hint }) {
  const [size, handleLayout] = useLayoutSize()
  return (
    <Card isPadded={false} className="flex-1 gap-1 px-1.5 pb-3 pt-1.5">
      <View testID="editor-stage" className="min-h-0 flex-1" onLayout={handleLayout}>
        <View className="absolute inset-0 justify-center">
          {size && (
            <StrokeEditor
              site={site}
              editor={editor}
              size={Math.floor(Math.min(size.width, size.height))}
            />
          )}
          {size && size.height - size.width >= LEGEND_HEIGHT && (
            <View className="justify-center px-2" style={{ height: LEGEND_HEIGHT }}>
              <SkyLegend obstruction={site.obstruction} />
            </View>
          )}
        </View>
      </View>
      <AppText variant="caption" tone="secondary" className="px-3 text-center">
        {hint}
      </AppText>
    </Card>
  )
}
