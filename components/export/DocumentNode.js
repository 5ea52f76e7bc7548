import { memo } from 'react'
import { Text, View } from 'react-native'
import { scaleDrawing, scaleStyle } from '../../utils/export/documentScaling'
import DrawingView from '../DrawingView'
import OverlaidPhoto from '../photo/OverlaidPhoto'
import { fonts } from '../theme'

function renderNode(node, scale, onImageSettled, key) {
  const style = scaleStyle(node.style, scale)
  switch (node.type) {
    case 'text':
      return (
        <Text key={key} allowFontScaling={false} style={[style, { fontFamily: fonts[node.font] }]}>
          {node.text}
        </Text>
      )
    case 'drawing':
      return <DrawingView key={key} drawing={scaleDrawing(node.drawing, scale)} />
    case 'photo':
      return (
        <OverlaidPhoto
          key={node.photo.id}
          photo={node.photo}
          overlay={scaleDrawing(node.overlay, scale)}
          style={style}
          fallback={renderNode(node.missingText, scale)}
          onSettled={onImageSettled}
        />
      )
    default:
      return (
        <View key={key} style={style}>
          {node.children.map((child, index) => renderNode(child, scale, onImageSettled, index))}
        </View>
      )
  }
}

/** Draws a node of utils/export/documentNodes.js, `scale` times its size on paper. */
function DocumentNode({ node, scale, onImageSettled }) {
  return renderNode(node, scale, onImageSettled)
}

export default memo(DocumentNode)
