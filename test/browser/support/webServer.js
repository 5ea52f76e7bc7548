import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import sirv from 'sirv'

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../../dev')

async function exportWebBuild(outputDirectory) {
  const cliPath = require.resolve('expo/bin/cli')
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory]
  await promisify(execFile)(process.execPath, [cliPath, ...exportArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
  })
}

/**
 * Makes SUNSILL_URL the address of the simulated phone. Unless it is already set, this builds
 * dev/ and serves it on the loopback interface. Resolves to a function that stops the server.
 */
export async function startWebServer() {
  if (process.env.SUNSILL_URL) return async () => {}
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sunsill-web-'))
  const removeOutput = () => rm(outputDirectory, { recursive: true, force: true })
  await exportWebBuild(outputDirectory).catch(async (error) => {
    await removeOutput()
    throw error
  })
  const server = createServer(sirv(outputDirectory, { dotfiles: true })).listen(0, '127.0.0.1')
  await once(server, 'listening')
  process.env.SUNSILL_URL = `http://127.0.0.1:${server.address().port}`
  return async () => {
    server.close()
    await removeOutput()
  }
}
