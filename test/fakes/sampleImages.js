const SKY_RGBA = [120, 170, 235, 255]
const GROUND_RGBA = [70, 60, 45, 255]

/** Blue sky above dark ground. */
function createPixels(width, height) {
  const data = new Uint8Array(width * height * 4)
  for (let index = 0; index < width * height; index += 1) {
    data.set(index < (width * height) / 2 ? SKY_RGBA : GROUND_RGBA, index * 4)
  }
  return { data, width, height }
}

export function createSampleJpeg(width = 120, height = 160) {
  return Uint8Array.from(require('jpeg-js').encode(createPixels(width, height), 80).data)
}
