import { readdirSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'
import { encodeFrame } from '../../src/analysis/image/image-codec'
import { applyGain } from '../../src/analysis/image/normalize-brightness'

const SAMPLE_DIRECTORY = fileURLToPath(new URL('../../../dev/sample-photos', import.meta.url))
const FRAME_SIZE = { width: 384, height: 512 }

export const SAMPLE_NAMES = readdirSync(SAMPLE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.jpg'))
  .map((fileName) => path.parse(fileName).name)

export function getSamplePath(sampleName: string) {
  return path.join(SAMPLE_DIRECTORY, `${sampleName}.jpg`)
}

/** A 3:4 center crop, encoded as the app encodes a frame. */
export async function createSampleFrame(sampleName: string, { gainEv = 0, blurSigmaPx = 0 } = {}) {
  const data = await sharp(getSamplePath(sampleName))
    .resize(FRAME_SIZE)
    .blur(blurSigmaPx > 0 && blurSigmaPx)
    .ensureAlpha()
    .raw()
    .toBuffer()
  return encodeFrame(applyGain({ data, ...FRAME_SIZE }, gainEv))
}

export function createGrayImage(getLevel: (x: number, y: number) => number, size = FRAME_SIZE) {
  const data = new Uint8ClampedArray(4 * size.width * size.height).fill(255)
  for (let index = 0; index < size.width * size.height; index++) {
    data.fill(
      getLevel(index % size.width, Math.floor(index / size.width)),
      4 * index,
      4 * index + 3
    )
  }
  return { data, ...size }
}
