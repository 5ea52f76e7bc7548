import { View } from 'react-native'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import AppText from '../AppText'
import Card from '../Card'
import SkyEditor from '../SkyEditor'

/** A card that gives the sky editor all the room that the screen has left, with a hint below. */
export default function EditorStage({ site, editor, hint }) {
  const [size, handleLayout] = useLayoutSize()
  return (
    <Card isPadded={false} className="flex-1 gap-1 px-1.5 pb-3 pt-1.5">
      <View testID="editor-stage" className="min-h-0 flex-1" onLayout={handleLayout}>
        <View className="absolute inset-0 justify-center">
          {size && (
            <SkyEditor
              site={{ ...site, obstruction: editor.displayedObstruction, photos: undefined }}
              size={Math.floor(Math.min(size.width, size.height))}
              {...editor.editorProps}
            />
          )}
        </View>
      </View>
      <AppText variant="caption" tone="secondary" className="px-3 text-center">
        {hint}
      </AppText>
    </Card>
  )
}
