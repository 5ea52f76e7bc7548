import { createRange } from '../../../utils/arrays'
import { detectSkyline } from '../../../utils/shade/skylineDetection'
import { createImage, getBlueSkyColor, getFoliageColor } from '../../fixtures/skylineFrames'

const getRidgeRow = (x) => Math.round(90 + 20 * Math.sin(x / 15))
const isInHouse = (x, y) => x >= 30 && x < 90 && y >= 50
const getHouseRow = (x) => (isInHouse(x, 50) ? 50 : 120)

function createLandscape(getSkyColor) {
  return createImage((x, y) => (y < getRidgeRow(x) ? getSkyColor(x, y) : getFoliageColor(x, y)))
}

function createHouse(getSkyColor, getWallColor) {
  return createImage((x, y) => {
    if (y >= 120) return getFoliageColor(x, y)
    return isInHouse(x, y) ? getWallColor(x, y) : getSkyColor(x, y)
  })
}

function addWhite(color, share) {
  return color.map((value) => value + (255 - value) * Math.min(1, Math.max(0, share)))
}

function getMeanErrorPx(image, getExpectedRow) {
  const rows = detectSkyline(image)
  return rows.reduce((sum, row, x) => sum + Math.abs(row - getExpectedRow(x)), 0) / rows.length
}

describe('detectSkyline', () => {
  test.each([
    ['a clear sky', getBlueSkyColor],
    ['overcast', (x, y) => addWhite([180, 184, 192], 0.1 + 0.1 * Math.sin(x / 20 + y / 9))],
    ['an overexposed sky', () => [255, 255, 255]],
    [
      'broken cloud',
      (x, y) => addWhite(getBlueSkyColor(x, y), 1.5 * Math.sin(x / 11) * Math.sin(y / 7 + x / 30)),
    ],
    ['the sun', (x, y) => addWhite(getBlueSkyColor(x, y), 10 / Math.hypot(x - 60.5, y - 30) - 0.1)],
    ['a sunset', (_x, y) => [120 + y, 130 + y / 2, 175 - y / 3]],
  ])('finds a line of trees under %s', (_name, getSkyColor) => {
    expect(getMeanErrorPx(createLandscape(getSkyColor), getRidgeRow)).toBeLessThan(1.5)
  })

  test('finds a white wall with windows', () => {
    const getWallColor = (x, y) => (x % 15 > 8 && y % 20 < 9 ? [70, 72, 80] : [236, 232, 222])
    expect(getMeanErrorPx(createHouse(getBlueSkyColor, getWallColor), getHouseRow)).toBeLessThan(2)
  })

  test('finds a glass facade that reflects the sky', () => {
    const getGlassColor = (x, y) => (x % 6 === 0 || y % 8 === 2 ? [55, 75, 105] : [85, 125, 180])
    expect(getMeanErrorPx(createHouse(getBlueSkyColor, getGlassColor), getHouseRow)).toBeLessThan(2)
  })

  test('does not take a wire for the skyline', () => {
    const getSkyColor = (x, y) =>
      getBlueSkyColor(x, y).map((value) => (y === 20 + (x >> 3) ? 0.8 * value : value))
    expect(getMeanErrorPx(createLandscape(getSkyColor), getRidgeRow)).toBeLessThan(1.5)
  })

  test('returns the height for every column of a frame that is all sky', () => {
    expect(detectSkyline(createImage(getBlueSkyColor))).toEqual(new Array(120).fill(160))
  })

  test('returns 0 for every column of a frame with no sky', () => {
    expect(detectSkyline(createImage(getFoliageColor))).toEqual(new Array(120).fill(0))
  })

  test('returns rows in the pixels of a large image', () => {
    const getColor = (x, y) =>
      y < 200 ? getBlueSkyColor(x, y / 4) : getFoliageColor(x >> 2, y >> 2)
    const image = createImage(getColor, { width: 641, height: 479 })
    expect(getMeanErrorPx(image, () => 200)).toBeLessThan(5)
  })

  test.each([
    [1, 1],
    [1, 40],
    [40, 1],
    [3, 5],
    [700, 2],
  ])('returns one valid row per column of a %i × %i image', (width, height) => {
    const rows = detectSkyline(createImage(getBlueSkyColor, { width, height }))
    expect(rows.filter((row) => createRange(height + 1).includes(row))).toHaveLength(width)
  })
})
