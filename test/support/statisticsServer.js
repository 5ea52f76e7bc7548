import { once } from 'node:events'
import { createServer, request } from 'node:http'
import { text as readText } from 'node:stream/consumers'

/** The subset of fetch that the statistics service uses. jest-expo's global fetch sends nothing. */
export function fetchOverHttp(url, { method, headers, body, signal }) {
  return new Promise((resolve, reject) => {
    const clientRequest = request(url, { method, headers, agent: false }, (response) => {
      response.resume()
      resolve({ ok: response.statusCode >= 200 && response.statusCode < 300 })
    })
    signal.addEventListener('abort', () => clientRequest.destroy(new Error('Request aborted')))
    clientRequest.on('error', reject).end(body)
  })
}

/** A statistics endpoint on loopback. With a `statusCode` of null it never responds. */
export async function startStatisticsServer() {
  const server = createServer(async (incomingRequest, response) => {
    const body = await readText(incomingRequest)
    endpoint.requests.push({ headers: incomingRequest.headers, body })
    server.emit('requestRecorded')
    if (endpoint.statusCode !== null) response.writeHead(endpoint.statusCode).end()
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address()

  const endpoint = {
    url: `http://127.0.0.1:${port}/events`,
    statusCode: 204,
    requests: [],
    listEvents: () => endpoint.requests.flatMap(({ body }) => JSON.parse(body).events),
    waitForRequest: () => once(server, 'requestRecorded'),
    async stop() {
      server.closeAllConnections()
      await new Promise((resolve) => server.close(resolve))
    },
  }
  return endpoint
}
