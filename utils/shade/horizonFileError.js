/**
 * Why a horizon file cannot be read. `code` is a key of horizonFile.errors in the translations;
 * `lineNumber` (from 1) and `value` locate the cause where there is one.
 */
export class HorizonFileError extends Error {
  constructor(code, description, { lineNumber = null, value = null } = {}) {
    super(lineNumber === null ? description : `Line ${lineNumber}: ${description}`)
    this.name = 'HorizonFileError'
    this.code = code
    this.lineNumber = lineNumber
    this.value = value
  }
}
