import { createGradientStops } from './shapes'

/**
 * The lit region lies between a half circle and the terminator, a half ellipse whose minor
 * semi-axis is `radius · |2 · illuminatedFraction - 1|`.
 */
function createLitPathData({ illuminatedFraction, litSide }, center, radius) {
  const terminatorRadius = (radius * Math.abs(2 * illuminatedFraction - 1)).toFixed(2)
  const limbSweep = litSide === 'right' ? 1 : 0
  const terminatorSweep = illuminatedFraction > 0.5 ? limbSweep : 1 - limbSweep
  return (
    `M${center} ${center - radius}` +
    `A${radius} ${radius} 0 0 ${limbSweep} ${center} ${center + radius}` +
    `A${terminatorRadius} ${radius} 0 0 ${terminatorSweep} ${center} ${center - radius}Z`
  )
}

export function createMoonDisc({ phase, size, palette }) {
  const center = size / 2
  const radius = center - 0.5
  return {
    width: size,
    height: size,
    definitions: [
      {
        type: 'radialGradient',
        id: 'surface',
        gradientUnits: 'userSpaceOnUse',
        cx: size * (phase.litSide === 'right' ? 0.66 : 0.34),
        cy: size * 0.34,
        r: size * 0.8,
        children: createGradientStops([
          [0, palette.primary],
          [1, palette.secondary],
        ]),
      },
    ],
    shapes: [
      {
        type: 'circle',
        cx: center,
        cy: center,
        r: radius,
        fill: palette.control,
        stroke: palette.raised,
      },
      { type: 'path', d: createLitPathData(phase, center, radius), fill: 'url(#surface)' },
    ],
  }
}
