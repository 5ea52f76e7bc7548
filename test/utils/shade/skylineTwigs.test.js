import { createRange } from '../../../utils/arrays'
import { raiseRowsToTwigs } from '../../../utils/shade/skylineTwigs'
import { createImage } from '../../fixtures/skylineFrames'

const SKY_COLOR = [170, 200, 235]
const DARK_COLOR = [70, 80, 60]

/** The image is dark below `getRow(x)`, and wherever `isDark(x, y)`. */
function raiseRows(getRow, isDark) {
  const image = createImage((x, y) => (y >= getRow(x) || isDark(x, y) ? DARK_COLOR : SKY_COLOR))
  return raiseRowsToTwigs(createRange(image.width).map(getRow), image)
}

const getLevelRow = () => 100

describe('raiseRowsToTwigs', () => {
  test('follows a treetop that is one pixel wide', () => {
    const rows = raiseRows(getLevelRow, (x, y) => x === 60 && y >= 94)
    expect(rows.slice(59, 62)).toEqual([100, 94, 100])
  })

  test('finds a leaf beside a crown, far above the boundary of its own column', () => {
    const rows = raiseRows(
      (x) => (x < 60 ? 30 : 100),
      (x, y) => x === 64 && y === 40,
    )
    expect(rows[64]).toBe(40)
  })

  test('ignores a level wire', () => {
    expect(raiseRows(getLevelRow, (_x, y) => y === 95)[60]).toBe(100)
  })

  test('ignores a bird in open sky', () => {
    expect(raiseRows(getLevelRow, (x, y) => x === 60 && y === 50)[60]).toBe(100)
  })
})
