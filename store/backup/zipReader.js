// Reads uncompressed ZIP entries through the central directory (PKWARE APPNOTE, section 4.3).
// fflate's streaming Unzip does not suit a backup: it verifies no checksum, and it finds the end of
// a streamed entry by searching for a signature, which the bytes of a JPEG can contain.

import { strFromU8, ZipPassThrough } from 'fflate'

import { CHUNK_BYTES, createBackupError } from './backupFormat'

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 }
const CENTRAL_HEADER = { signature: 0x02014b50, byteCount: 46 }
const END_RECORD = { signature: 0x06054b50, byteCount: 22 }
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024

async function readRange(reader, offset, byteCount) {
  if (offset < 0 || offset + byteCount > reader.sizeBytes) {
    throw createBackupError('damaged', `${byteCount} bytes at offset ${offset} exceed the file`)
  }
  reader.seek(offset)
  const bytes = await reader.read(byteCount)
  if (bytes.length !== byteCount) throw new Error(`Read ${bytes.length} of ${byteCount} bytes`)
  return bytes
}

function parseRecord(bytes, { signature, byteCount }) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  if (bytes.length < byteCount || view.getUint32(0, true) !== signature) {
    throw createBackupError('damaged', `Expected a record with signature ${signature.toString(16)}`)
  }
  return {
    getUint16: (offset) => view.getUint16(offset, true),
    getUint32: (offset) => view.getUint32(offset, true),
  }
}

async function readRecord(reader, offset, record) {
  return parseRecord(await readRange(reader, offset, record.byteCount), record)
}

/** Whether the file starts with an entry called `name`. */
export async function hasFirstEntry(reader, name) {
  if (reader.sizeBytes < LOCAL_HEADER.byteCount + name.length) return false
  return strFromU8(await readRange(reader, LOCAL_HEADER.byteCount, name.length)) === name
}

/** A Map from entry name to { crc, sizeBytes, headerOffset }. The archive has no comment. */
export async function readZipDirectory(reader) {
  const endRecord = await readRecord(reader, reader.sizeBytes - END_RECORD.byteCount, END_RECORD)
  const directoryBytes = endRecord.getUint32(12)
  if (directoryBytes > MAX_DIRECTORY_BYTES) {
    throw createBackupError('damaged', `The central directory claims ${directoryBytes} bytes`)
  }

  const entries = new Map()
  let bytes = await readRange(reader, endRecord.getUint32(16), directoryBytes)
  while (bytes.length > 0) {
    const header = parseRecord(bytes, CENTRAL_HEADER)
    const nameEnd = CENTRAL_HEADER.byteCount + header.getUint16(28)
    entries.set(strFromU8(bytes.subarray(CENTRAL_HEADER.byteCount, nameEnd), true), {
      crc: header.getUint32(16),
      sizeBytes: header.getUint32(20),
      headerOffset: header.getUint32(42),
    })
    bytes = bytes.subarray(nameEnd + header.getUint16(30) + header.getUint16(32))
  }
  return entries
}

/** Awaits `onChunk(bytes)` for each chunk of `entry`, then rejects if the checksum differs. */
export async function streamZipEntry(reader, entry, onChunk) {
  const header = await readRecord(reader, entry.headerOffset, LOCAL_HEADER)
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER.byteCount + header.getUint16(26) + header.getUint16(28)
  // A ZipPassThrough computes the CRC-32 of what is pushed into it.
  const checksumStream = new ZipPassThrough('')
  checksumStream.ondata = () => {}

  for (let offset = 0; offset < entry.sizeBytes; offset += CHUNK_BYTES) {
    const byteCount = Math.min(CHUNK_BYTES, entry.sizeBytes - offset)
    const chunk = await readRange(reader, dataOffset + offset, byteCount)
    checksumStream.push(chunk)
    await onChunk(chunk)
  }
  checksumStream.push(new Uint8Array(0), true)
  if (checksumStream.crc >>> 0 !== entry.crc) {
    throw createBackupError('damaged', `Checksum mismatch in the entry at ${entry.headerOffset}`)
  }
}
