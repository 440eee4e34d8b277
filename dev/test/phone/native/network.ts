// expo-network, and the native half of `expo/fetch`, which sends real requests to the test server.
import { request as sendRequest } from 'node:http'
import { buffer as readBuffer } from 'node:stream/consumers'
import { trackOperation } from './clock'
import { createTestState, emitModuleEvent } from './native-module'

export const network = createTestState(() => ({
  isConnected: true,
  /** A request then gets no reply until the app cancels it. */
  isStalled: false,
}))

export function setConnected(isConnected: boolean) {
  network.isConnected = isConnected
  emitModuleEvent('ExpoNetwork', 'onNetworkStateChanged', getNetworkState())
}

export function createNetworkModules() {
  return {
    ExpoNetwork: { getNetworkStateAsync: async () => getNetworkState() },
    ExpoFetchModule: { NativeRequest, NativeResponse },
  }
}

/** Resolves to the complete response of the test server. */
export function sendServerRequest(path: string, options = {}, body?: Uint8Array) {
  const response = new Promise((resolve, reject) => {
    sendRequest(process.env.EXPO_PUBLIC_API_URL + path, { ...options, agent: false }, resolve)
      .on('error', reject)
      .end(body)
  })
  return trackOperation(
    response.then(async (message) => ({
      status: message.statusCode,
      headers: Object.entries(message.headers),
      body: await readBuffer(message),
    }))
  )
}

function getNetworkState() {
  const { isConnected } = network
  return { type: isConnected ? 'WIFI' : 'NONE', isConnected, isInternetReachable: isConnected }
}

class NativeResponse extends globalThis.expo.SharedObject {
  get status() {
    return this.reply.status
  }

  get _rawHeaders() {
    return this.reply.headers
  }

  async text() {
    return this.reply.body.toString()
  }
}

class NativeRequest {
  constructor(private response: NativeResponse) {}

  async start(url: string, { method, headers }, body) {
    const [prefix, path] = url.split(process.env.EXPO_PUBLIC_API_URL)
    if (prefix) throw new Error(`url ${url} is not on the test server`)
    if (!network.isConnected) throw new Error('The Internet connection appears to be offline.')
    if (network.isStalled) await new Promise((_resolve, reject) => (this.rejectStart = reject))
    const options = { method, headers: Object.fromEntries(headers) }
    this.response.reply = await sendServerRequest(path, options, body)
    this.response.emit('readyForJSFinalization')
  }

  cancel() {
    this.rejectStart?.(new Error('Fetch request has been canceled'))
  }
}
