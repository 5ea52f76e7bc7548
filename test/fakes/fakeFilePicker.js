import { strToU8 } from 'fflate'

export function createFakeFilePicker(cacheFiles) {
  let nextFile = null
  let pickCount = 0
  return {
    async pickFile() {
      if (!nextFile) return null
      const { name, text, bytes = strToU8(text), sizeBytes = bytes.length } = nextFile
      nextFile = null
      pickCount += 1
      const path = `picked/${pickCount}`
      await cacheFiles.writeBytes(path, bytes)
      return { name, sizeBytes, path }
    },
    /** `file` is { name, text | bytes, sizeBytes? }. Without one, the user cancels the picker. */
    setNextFile(file) {
      nextFile = file
    },
  }
}
