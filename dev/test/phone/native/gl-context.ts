// A WebGL context with the method and constant names that expo-gl installs. It compiles no shader:
// a draw applies the `pixelToTexture` matrix and the bound LUT, with nearest sampling.
import { readFileSync } from 'node:fs'
import path from 'node:path'
import {
  composeTransforms,
  createRectTransform,
  IDENTITY_TRANSFORM,
  type AffineTransform,
} from '@smidge/core/geometry/affine-transform'
import type { Bitmap } from './bitmap'
import { device } from './device'
import { IS_IOS, requireOnHost } from './native-module'

/** A draw copies no pixels. It records how to read them from `bitmap`. */
export interface TextureContent {
  bitmap: Bitmap
  /** Maps the texture's unit square to the bitmap's. */
  transform: AffineTransform
  /** Each maps a little-endian RGBA pixel. */
  colorSteps: ((pixel: number) => number)[]
}

const MAX_TEXTURE_SIZE = 4096
const BLOCKING_METHOD_PATTERN = /^(get|is(?!ContextLost)|check|readPixels|flushEXP)/
const METHOD_NAMES = matchDefinitions('Methods', /^NATIVE_\w*METHOD\((\w+)\)/gm).flat()
const CONSTANTS = Object.fromEntries(
  matchDefinitions('Constants', /^GL_CONSTANT\((\w+)\) \/\* ?(\d+)/gm).map(([name, value]) => [
    name,
    Number(value),
  ])
)

export function createGlContext(contextId: number) {
  const context = { objects: [null], isDestroyed: false, gl: { ...CONSTANTS, contextId } }
  const methods = createMethods(context.objects)
  for (const name of METHOD_NAMES) {
    const isBlocking = BLOCKING_METHOD_PATTERN.test(name)
    context.gl[name] = (...parameters) => {
      if (context.isDestroyed) return undefined
      if (IS_IOS && isBlocking && device.appState !== 'active') {
        console.error(new Error(`gl.${name} blocks while the app state is ${device.appState}`))
      }
      if (name.startsWith('create')) return { id: context.objects.push({}) - 1 }
      return methods[name]?.(...parameters)
    }
  }
  return context
}

/** Reads `width` by `height` pixels, starting at row 0 of the framebuffer's texture. */
export function readFramebuffer({ texture }, width: number, height: number): Bitmap {
  const { bitmap, transform, colorSteps }: TextureContent = texture.content
  const { a, b, c, d, e, f } = transform
  const sourcePixels = new Int32Array(bitmap.data.buffer)
  const pixels = new Int32Array(width * height)
  for (let y = 0; y < height; y++) {
    const v = (y + 0.5) / texture.height
    for (let x = 0; x < width; x++) {
      const u = (x + 0.5) / texture.width
      const columnIndex = getTexelIndex(a * u + c * v + e, bitmap.width)
      const rowIndex = getTexelIndex(b * u + d * v + f, bitmap.height)
      pixels[y * width + x] = sourcePixels[rowIndex * bitmap.width + columnIndex]
    }
  }
  for (const mapColor of colorSteps) pixels.set(pixels.map(mapColor))
  return { width, height, data: new Uint8Array(pixels.buffer) }
}

function createMethods(objects) {
  const boundObjects = {}
  const bindObject = (target, handle) => void (boundObjects[target] = objects[handle?.id ?? 0])
  let program

  return {
    isContextLost: () => false,
    getError: () => CONSTANTS.NO_ERROR,
    getParameter: (name) => (name === CONSTANTS.MAX_TEXTURE_SIZE ? MAX_TEXTURE_SIZE : null),
    getProgramParameter: () => true,
    getUniformLocation: (_program, name) => ({ name }),
    isTexture: ({ id }) => Boolean(objects[id]?.content),
    bindTexture: bindObject,
    bindFramebuffer: bindObject,
    useProgram: ({ id }) => void (program = objects[id]),
    uniform1i: ({ name }, value) => void (program[name] = value),
    uniformMatrix3fv: ({ name }, _isTransposed, matrix) => void (program[name] = matrix),
    framebufferTexture2D(target, _attachment, _textureTarget, { id }) {
      boundObjects[target].texture = objects[id]
    },
    texStorage2D(target, _levelCount, _format, width, height) {
      Object.assign(boundObjects[target], { width, height })
    },
    texSubImage2D(target, _level, _x, y, width, _height, _format, _type, bytes) {
      const texture = boundObjects[target]
      texture.data ??= new Uint8Array(texture.width * texture.height * 4)
      texture.data.set(bytes, y * width * 4)
      texture.content = { bitmap: texture, transform: IDENTITY_TRANSFORM, colorSteps: [] }
    },
    texImage3D(target, _level, _format, size, ...parameters) {
      Object.assign(boundObjects[target], { size, bytes: parameters.at(-1) })
    },
    drawArrays() {
      const target = boundObjects[CONSTANTS.FRAMEBUFFER]?.texture
      if (!target) return
      const [a, b, , c, d, , e, f] = program.pixelToTexture
      const { bitmap, transform, colorSteps } = boundObjects[CONSTANTS.TEXTURE_2D].content
      const lut = { ...boundObjects[CONSTANTS.TEXTURE_3D] }
      const targetToPixel = createRectTransform({ x: 0, y: 0, ...target })
      target.content = {
        bitmap,
        transform: composeTransforms(targetToPixel, { a, b, c, d, e, f }, transform),
        colorSteps:
          'lut' in program ? [...colorSteps, (pixel) => applyLut(lut, pixel)] : colorSteps,
      }
    },
    readPixels(_x, _y, width, height, _format, _type, outputBytes) {
      outputBytes.set(readFramebuffer(boundObjects[CONSTANTS.FRAMEBUFFER], width, height).data)
    },
  }
}

function applyLut({ size, bytes }, pixel: number) {
  const getNodeIndex = (shift) => Math.round((((pixel >> shift) & 255) / 255) * (size - 1))
  const nodeIndex = getNodeIndex(0) + size * (getNodeIndex(8) + size * getNodeIndex(16))
  const offset = nodeIndex * (bytes.length / size ** 3)
  return bytes[offset] | (bytes[offset + 1] << 8) | (bytes[offset + 2] << 16) | (255 << 24)
}

function getTexelIndex(fraction: number, texelCount: number) {
  return Math.max(0, Math.min(texelCount - 1, Math.floor(fraction * texelCount)))
}

function matchDefinitions(listName: string, pattern: RegExp) {
  const packagePath = requireOnHost.resolve('expo-gl/package.json')
  const text = readFileSync(path.join(packagePath, `../common/EXWebGL${listName}.def`), 'utf8')
  return [...text.matchAll(pattern)].map((match) => match.slice(1))
}
