import { startWebServer } from './webServer'

export default async function startServer() {
  globalThis.stopWebServer = await startWebServer()
}
