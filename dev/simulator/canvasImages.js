import { fromByteArray } from 'base64-js'
import { loadPanorama } from './panoramas'
import { renderPanoramaView } from './panoramaView'

const JPEG_OPTIONS = { type: 'image/jpeg', quality: 0.9 }

async function encodeJpeg(canvas) {
  const blob = await canvas.convertToBlob(JPEG_OPTIONS)
  return new Uint8Array(await blob.arrayBuffer())
}

/** Resizes `canvas` to the viewport and draws what the camera sees. */
export async function drawView(canvas, panoramaName, { pose, viewport }) {
  const panorama = await loadPanorama(panoramaName)
  const { data, width, height } = renderPanoramaView({ panorama, pose, viewport })
  Object.assign(canvas, { width, height })
  canvas.getContext('2d').putImageData(new ImageData(data, width, height), 0, 0)
}

export async function renderJpeg(panoramaName, framing) {
  const canvas = new OffscreenCanvas(1, 1)
  await drawView(canvas, panoramaName, framing)
  return encodeJpeg(canvas)
}

export async function readResizedBase64(uri, { width, height }) {
  const response = await fetch(uri)
  const bitmap = await createImageBitmap(await response.blob())
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height)
  return fromByteArray(await encodeJpeg(canvas))
}
