// Usage: npm run build:panoramas -- <directory with the EXR files of Blender's world lights>
import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import jpeg from 'jpeg-js'

const OUTPUT_DIRECTORY = 'dev/panoramas'
const JPEG_QUALITY = 90
/** The linear value to which each panorama's median luminance is scaled. */
const MEDIAN_LUMINANCES = {
  city: 0.3,
  courtyard: 0.14,
  forest: 0.14,
  night: 0.003,
  sunrise: 0.16,
  sunset: 0.22,
}

async function readExr(filePath) {
  const { FloatType } = await import('three')
  const { EXRLoader } = await import('three/examples/jsm/loaders/EXRLoader.js')
  const bytes = new Uint8Array(readFileSync(filePath))
  return new EXRLoader().setDataType(FloatType).parse(bytes.buffer)
}

function getMedianLuminance({ data, width, height }) {
  const luminances = Float32Array.from(
    { length: width * height },
    (_value, index) =>
      0.21 * data[index * 4] + 0.72 * data[index * 4 + 1] + 0.07 * data[index * 4 + 2],
  )
  return luminances.sort()[luminances.length / 2]
}

/** A soft highlight shoulder and a 2.2 gamma approximate a phone's tone curve. */
function toDisplayValue(linearValue) {
  return 255 * (1 - Math.exp(-Math.max(0, linearValue))) ** (1 / 2.2)
}

/** Resampling left ringing around the sun: values near 0 beside values in the thousands. */
function readWithoutRinging({ data, width }, offset) {
  const neighborMax = Math.max(
    ...[-4, 4, -4 * width, 4 * width].map((distance) => data[offset + distance] ?? 0),
  )
  return neighborMax > 5 && data[offset] < 0.01 ? neighborMax : data[offset]
}

function toneMapImage(image, medianLuminance) {
  const { width, height } = image
  const exposure = medianLuminance / getMedianLuminance(image)
  const data = new Uint8ClampedArray(width * height * 4)
  for (let y = 0; y < height; y++) {
    // EXRLoader returns the bottom row first.
    const sourceOffset = (height - 1 - y) * width * 4
    for (let offset = 0; offset < width * 4; offset++) {
      data[y * width * 4 + offset] = toDisplayValue(
        exposure * readWithoutRinging(image, sourceOffset + offset),
      )
    }
  }
  return { data, width, height }
}

async function convertPanoramas(inputDirectory) {
  if (!inputDirectory) throw new Error('Usage: npm run build:panoramas -- <EXR directory>')
  for (const [name, medianLuminance] of Object.entries(MEDIAN_LUMINANCES)) {
    const image = await readExr(path.join(inputDirectory, `${name}.exr`))
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.jpg`)
    writeFileSync(outputPath, jpeg.encode(toneMapImage(image, medianLuminance), JPEG_QUALITY).data)
    console.log(`Wrote ${outputPath}`)
  }
}

convertPanoramas(process.argv[2]).catch((error) => {
  console.error(error.message)
  process.exitCode = 1
})
