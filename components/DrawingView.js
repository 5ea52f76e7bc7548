import { memo, useId } from 'react'
import { View } from 'react-native'
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Pattern,
  RadialGradient,
  Rect,
  Stop,
  Text,
} from 'react-native-svg'
import { scopeDefinitionIds } from '../utils/drawing/shapes'
import { fonts } from './theme'

const SHAPE_COMPONENTS = {
  circle: Circle,
  clipPath: ClipPath,
  g: G,
  line: Line,
  linearGradient: LinearGradient,
  path: Path,
  pattern: Pattern,
  radialGradient: RadialGradient,
  rect: Rect,
  stop: Stop,
  text: Text,
}

/** iOS keeps a removed dash pattern or stroke width, so a shape that loses one gets a new view. */
function getShapeKey({ strokeDasharray, strokeWidth }, index) {
  return `${index}-${Boolean(strokeDasharray)}-${Boolean(strokeWidth)}`
}

function renderShape({ type, children, text, font = 'regular', ...attributes }, scope, key) {
  const ShapeComponent = SHAPE_COMPONENTS[type]
  const fontProps = type === 'text' && { fontFamily: fonts[font] }
  return (
    <ShapeComponent key={key} {...fontProps} {...scopeDefinitionIds(attributes, scope)}>
      {text ?? renderShapes(children, scope)}
    </ShapeComponent>
  )
}

function renderShapes(shapes, scope) {
  return shapes?.map((shape, index) => renderShape(shape, scope, getShapeKey(shape, index)))
}

/** Its props are the shape's attributes, so a new drawing re-renders only the shapes that differ. */
const Shape = memo(function Shape({ scope, ...shape }) {
  return renderShape(shape, scope)
})

/** Draws a drawing of utils/drawing. Without `accessibilityLabel` it is decorative. */
function DrawingView({ drawing, accessibilityLabel, style }) {
  const scope = useId().replace(/\W/g, '')
  const { width, height, definitions, shapes } = drawing
  const accessibilityProps = accessibilityLabel
    ? { accessible: true, role: 'img', 'aria-label': accessibilityLabel }
    : { 'aria-hidden': true }

  return (
    <View style={[{ width, height }, style]} {...accessibilityProps}>
      <Svg width={width} height={height} style={{ pointerEvents: 'none' }}>
        {definitions && <Defs>{renderShapes(definitions, scope)}</Defs>}
        {shapes.map((shape, index) => (
          <Shape key={getShapeKey(shape, index)} scope={scope} {...shape} />
        ))}
      </Svg>
    </View>
  )
}

export default memo(DrawingView)
