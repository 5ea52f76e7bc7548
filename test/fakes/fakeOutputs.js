import { fromByteArray } from 'base64-js'
import { strFromU8, strToU8 } from 'fflate'
import { createTemporaryFile } from './memoryFiles'

// The services that produce or hand over a file. Each records its calls, and rejects with the
// error given to setFailure() until that is reset to null.

function createFallibleService(methodName, method, records) {
  let failure = null
  return {
    ...records,
    async [methodName](...parameters) {
      if (failure) throw failure
      return method(...parameters)
    },
    setFailure(error) {
      failure = error
    },
  }
}

export function createFakeImages(disk) {
  const requests = []
  function readResizedBase64(uri, size) {
    requests.push({ uri, ...size })
    return fromByteArray(disk.readFile(uri))
  }
  return createFallibleService('readResizedBase64', readResizedBase64, { requests })
}

export function createFakePrint(disk) {
  const documents = []
  function createPdf(document) {
    documents.push(document)
    return createTemporaryFile(disk, 'pdf', strToU8('%PDF-1.4'))
  }
  return createFallibleService('createPdf', createPdf, { documents })
}

export function createFakeViewCapture(disk) {
  const captures = []
  function capturePng(viewRef, size) {
    if (!viewRef.current) throw new Error('capturePng: viewRef.current is not mounted')
    captures.push(size)
    return createTemporaryFile(disk, 'png', strToU8('PNG'))
  }
  return createFallibleService('capturePng', capturePng, { captures })
}

export function createFakeSharing(disk) {
  const sharedFiles = []
  function shareFile(uri, type) {
    const bytes = disk.readFile(uri)
    const text = ['csv', 'text', 'data'].includes(type) ? strFromU8(bytes) : undefined
    sharedFiles.push({ uri, type, name: uri.split('/').pop(), bytes, text })
  }
  return createFallibleService('shareFile', shareFile, { sharedFiles })
}

export function createFakeGallery(disk) {
  const savedImages = []
  let isDenied = false
  function saveImage(uri) {
    if (isDenied) return 'denied'
    savedImages.push({ uri, bytes: disk.readFile(uri) })
    return 'saved'
  }
  function setDenied(isAccessDenied) {
    isDenied = isAccessDenied
  }
  return createFallibleService('saveImage', saveImage, { savedImages, setDenied })
}
