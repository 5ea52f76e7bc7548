// A document is a JSON object with a `formatVersion`. The file API has no atomic replace, so a
// write fills `<path>.tmp` and then moves it over `<path>`. At every instant, one of the two files
// holds the last completed write or a later one.

import * as v from 'valibot'

const FORMAT_VERSION = 1

function getTemporaryPath(path) {
  return `${path}.tmp`
}

/** Resolves to undefined when the file is absent, unreadable or truncated. */
async function readJson(files, path) {
  try {
    return JSON.parse(await files.readText(path))
  } catch {
    return undefined
  }
}

export function serializeDocument(value) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...value })
}

/** Returns null for another format version and for a value that violates `schema`. */
export function parseDocument(json, schema) {
  if (json?.formatVersion !== FORMAT_VERSION) return null
  const result = v.safeParse(schema, json)
  return result.success ? result.output : null
}

export function isNewerFormat(json) {
  return json?.formatVersion > FORMAT_VERSION
}

/** The unvalidated content of the file or, when that is absent or truncated, of its temporary file. */
export async function readDocumentJson(files, path) {
  return (await readJson(files, path)) ?? readJson(files, getTemporaryPath(path))
}

/** Resolves to null when neither file holds a valid document. */
export async function readDocument(files, path, schema) {
  return parseDocument(await readDocumentJson(files, path), schema)
}

/** Whether a write to `path` ever completed its temporary file. */
export async function hasDocument(files, path) {
  return (await files.exists(path)) || (await readJson(files, getTemporaryPath(path))) !== undefined
}

/** The caller serializes the writes to one `path`. */
export async function writeDocument(files, path, value) {
  const temporaryPath = getTemporaryPath(path)
  // After an interrupted move the temporary file is the only copy, and must not be overwritten.
  const isTemporaryFileOnlyCopy =
    (await files.exists(temporaryPath)) &&
    (await readJson(files, path)) === undefined &&
    (await readJson(files, temporaryPath)) !== undefined
  if (isTemporaryFileOnlyCopy) await files.move(temporaryPath, path)

  await files.writeText(temporaryPath, serializeDocument(value))
  await files.move(temporaryPath, path)
}

export async function removeDocument(files, path) {
  await files.remove(getTemporaryPath(path))
  await files.remove(path)
}
