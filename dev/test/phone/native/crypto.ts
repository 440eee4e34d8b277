// The Nitro objects of react-native-quick-crypto that ES256 verification and UUIDs use.
import { Buffer } from 'node:buffer'
import { createPublicKey, randomFillSync, verify } from 'node:crypto'
import { requireOnHost } from './native-module'

const PUBLIC_KEY_TYPE = 1
const SPKI_FORMAT = { format: 'der', type: 'spki' } as const

const FACTORY_BY_OBJECT_NAME = {
  // The library creates these as it loads.
  Cipher: () => ({}),
  Hash: () => ({}),
  Blake3: () => ({}),
  Random: () => ({ randomFillSync }),
  Utils: () => ({
    bufferToString: (buffer, ...options) => Buffer.from(buffer).toString(...options),
    stringToBuffer: (text, encoding) => copyToArrayBuffer(Buffer.from(text, encoding)),
  }),
  KeyObjectHandle() {
    let key
    return {
      initJwk(jwk) {
        key = createPublicKey({ key: jwk, format: 'jwk' })
        return PUBLIC_KEY_TYPE
      },
      exportKey: () => copyToArrayBuffer(key.export(SPKI_FORMAT)),
    }
  },
  EcKeyPair() {
    let key
    return {
      setCurve() {},
      importKey(_format, keyBuffer) {
        key = createPublicKey({ key: Buffer.from(keyBuffer), ...SPKI_FORMAT })
      },
      verify(data, signature, hashName) {
        const options = { key, dsaEncoding: 'ieee-p1363' } as const
        return verify(hashName, Buffer.from(data), options, Buffer.from(signature))
      },
    }
  },
}

export function createCryptoModules() {
  return {
    NitroModules: {
      install() {
        globalThis.NitroModulesProxy = {
          version: requireOnHost('react-native-nitro-modules/package.json').version,
          createHybridObject: (name) => FACTORY_BY_OBJECT_NAME[name](),
        }
      },
    },
    QuickBase64: {
      base64ToArrayBuffer: (text) => copyToArrayBuffer(Buffer.from(text, 'base64')),
      base64FromArrayBuffer: (buffer, isUrlSafe) =>
        Buffer.from(buffer).toString(isUrlSafe ? 'base64url' : 'base64'),
    },
  }
}

function copyToArrayBuffer(bytes: Uint8Array) {
  return new Uint8Array(bytes).buffer
}
