// Sunsill's emblem: a sky diagram reduced to what is legible in an app icon. The sun paths are
// those of a southern latitude, which arch over the skyline. Coordinates run from 0 to 100.

import { createGradientStops } from './shapes'

const EXTENT = 100
const DISC = { type: 'circle', cx: 50, cy: 50, r: 50 }
const SUN = { type: 'circle', cx: 62, cy: 33.2 }
const ARC_WIDTH = 2.6
const RIM_WIDTH = 1.6

const SUNLIT_ARCS = {
  juneArc: 'M0 30.5A100 100 0 0 1 100 30.5',
  todayArc: 'M-2 53A75 75 0 0 1 102 53',
  decemberArc: 'M6 78A49.4 49.4 0 0 1 94 78',
}
const BLOCKED_ARC = 'M68.4 54.5A49.4 49.4 0 0 1 86.4 67'

const HOUSE_PATH = 'M25 84V75H21.5L38 61L44 66.1V62.5H48.5V69.9L54.5 75H51V84Z'
const GROUND_PATH = 'M0 88Q50 76 100 88V100H0Z'
const SKYLINE_SHAPES = [
  { type: 'path', d: HOUSE_PATH },
  { type: 'path', d: GROUND_PATH },
  { type: 'circle', cx: 74, cy: 57.5, r: 8 },
  { type: 'circle', cx: 67.5, cy: 67, r: 7 },
  { type: 'circle', cx: 80.5, cy: 66.5, r: 7.5 },
  { type: 'rect', x: 72, y: 62, width: 4, height: 24 },
]

function createArc(d, stroke, attributes) {
  return { type: 'path', d, stroke, fill: 'none', strokeWidth: ARC_WIDTH, ...attributes }
}

/** `palette` has the keys of the theme's `emblemColors`. */
export function createSkyIllustration({ size, palette }) {
  const skyStops = createGradientStops([
    [0, palette.skyZenith],
    [0.85, palette.skyHorizon],
  ])
  const children = [
    { ...DISC, fill: 'url(#sky)' },
    ...Object.entries(SUNLIT_ARCS).map(([colorKey, d]) => createArc(d, palette[colorKey])),
    ...SKYLINE_SHAPES.map((shape) => ({ ...shape, fill: palette.ground })),
    createArc(BLOCKED_ARC, palette.blocked, { strokeDasharray: '5 3.2' }),
    { ...SUN, r: 13, fill: palette.todayArc, fillOpacity: 0.22 },
    { ...SUN, r: 8.5, fill: palette.todayArc },
    { ...DISC, fill: 'none', stroke: palette.rim, strokeWidth: 2 * RIM_WIDTH },
  ]
  return {
    width: size,
    height: size,
    definitions: [
      { type: 'linearGradient', id: 'sky', x1: 0, y1: 0, x2: 0, y2: 1, children: skyStops },
      { type: 'clipPath', id: 'disc', children: [DISC] },
    ],
    shapes: [
      {
        type: 'g',
        transform: `scale(${size / EXTENT})`,
        children: [{ type: 'g', clipPath: 'url(#disc)', children }],
      },
    ],
  }
}
