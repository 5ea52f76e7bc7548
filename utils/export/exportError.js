/** Why an export failed. `code` is a key of export.errors in the translations. */
class ExportError extends Error {
  constructor(code, cause) {
    super(`Export step "${code}" failed: ${cause?.message}`, { cause })
    this.name = 'ExportError'
    this.code = code
  }
}

/** Runs one step of an export, and marks its failure with the step's `code`. */
export async function runExportStep(code, runStep) {
  try {
    return await runStep()
  } catch (cause) {
    throw new ExportError(code, cause)
  }
}

export function describeExportError(error, translate) {
  return translate(`export.errors.${error instanceof ExportError ? error.code : 'unknown'}`)
}
