import { Zip, ZipPassThrough } from 'fflate'

/** Streams uncompressed entries to `writer`, holding one chunk at a time. */
export function createZipWriter(writer, modifiedAt) {
  const pendingChunks = []
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    if (chunk.length > 0) pendingChunks.push(chunk)
  })

  async function writePendingChunks() {
    for (const chunk of pendingChunks.splice(0)) await writer.write(chunk)
  }

  return {
    /** `readChunk()` resolves to the entry's next bytes, and to an empty array at its end. */
    async addEntry(name, readChunk) {
      const entry = new ZipPassThrough(name)
      entry.mtime = modifiedAt
      zip.add(entry)
      let isFinal = false
      while (!isFinal) {
        const chunk = await readChunk()
        isFinal = chunk.length === 0
        entry.push(chunk, isFinal)
        await writePendingChunks()
      }
    },

    async finish() {
      zip.end()
      await writePendingChunks()
    },
  }
}
