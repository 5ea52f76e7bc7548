import { execFile } from 'node:child_process'
import path from 'node:path'

const IMPORTER_PATH = path.resolve(__dirname, '../importClimate.js')

/**
 * Runs `import:climate` in a child process against a mock server, without rate limit, writing only
 * beside `outputPath`. Aborting `signal` interrupts it. Resolves to { isSuccess, output }.
 */
export function runImporter(mockServer, outputPath, { extraArguments = [], signal } = {}) {
  const commandArguments = [
    ...['--import', 'tsx', IMPORTER_PATH],
    ...['--base-url', mockServer.baseUrl],
    ...['--output', outputPath],
    ...['--cache-directory', path.join(path.dirname(outputPath), 'cache')],
    ...['--request-interval-ms', '0'],
    ...['--retry-delay-ms', '1'],
    ...extraArguments,
  ]
  return new Promise((resolve) => {
    execFile(process.execPath, commandArguments, { signal }, (error, stdout, stderr) =>
      resolve({ isSuccess: !error, output: stdout + stderr }),
    )
  })
}
