import { createRandom } from '../random'

const TABLE_SIZE = 512
const OCTAVE_PERIODS = [8, 16, 32, 64, 128, 256]
const OCTAVE_GAIN = 0.58

function interpolateTable(table, size, x, y) {
  const left = Math.floor(x)
  const top = Math.floor(y)
  const wrap = size - 1
  const upper = (top & wrap) * size
  const lower = ((top + 1) & wrap) * size
  const fraction = x - left
  const upperValue =
    table[upper + (left & wrap)] * (1 - fraction) + table[upper + ((left + 1) & wrap)] * fraction
  const lowerValue =
    table[lower + (left & wrap)] * (1 - fraction) + table[lower + ((left + 1) & wrap)] * fraction
  return upperValue + (lowerValue - upperValue) * (y - top)
}

function createNoiseTable() {
  const random = createRandom(0)
  const table = new Float32Array(TABLE_SIZE ** 2)
  OCTAVE_PERIODS.forEach((period, octaveIndex) => {
    const lattice = Float32Array.from({ length: period ** 2 }, random.getNormal)
    const scale = period / TABLE_SIZE
    table.forEach((value, index) => {
      const x = (index % TABLE_SIZE) * scale + octaveIndex / 3
      const y = Math.floor(index / TABLE_SIZE) * scale + octaveIndex / 3
      table[index] =
        value + 1.2 * OCTAVE_GAIN ** octaveIndex * interpolateTable(lattice, period, x, y)
    })
  })
  return table
}

const NOISE_TABLE = createNoiseTable()

/** Fractal value noise with a deviation of about 1, whose largest features are `size` wide. */
export function createNoise(random, size, stretchX = 1) {
  const scale = TABLE_SIZE / OCTAVE_PERIODS[0] / size
  const offsetX = random.getUniform(0, TABLE_SIZE)
  const offsetY = random.getUniform(0, TABLE_SIZE)
  return (x, y) =>
    interpolateTable(NOISE_TABLE, TABLE_SIZE, offsetX + (x * scale) / stretchX, offsetY + y * scale)
}
