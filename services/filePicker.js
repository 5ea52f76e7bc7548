import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

export function createFilePickerService({ cacheFiles, createId }) {
  return {
    async pickFile() {
      // Horizon files have no registered media type, so no type is filtered out.
      const { canceled, assets } = await getDocumentAsync({
        type: '*/*',
        copyToCacheDirectory: true,
      })
      if (canceled) return null
      const [{ uri, name }] = assets
      // A cloud provider can omit the size, so it is read from the copy.
      const sizeBytes = new File(uri).size
      const path = `picked/${createId()}`
      await cacheFiles.importFile(uri, path)
      return { name, sizeBytes, path }
    },
  }
}
