import type { RgbaImage } from '@smidge/core/geometry/types'
import sharp, { type Sharp } from 'sharp'
import { describe, expect, it } from 'vitest'
import { decodeFrame } from '../../src/analysis/image/image-codec'
import { createSampleFrame } from './sample-frames'

const plainJpeg = await createSampleFrame('pet-dog')
const createBlankJpeg = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer()

function getMeanDifference(first: RgbaImage, second: RgbaImage) {
  expect([first.width, first.height, first.data.length]).toEqual([
    second.width,
    second.height,
    4 * second.width * second.height,
  ])
  let sum = 0
  first.data.forEach((value, index) => (sum += Math.abs(value - second.data[index])))
  return sum / first.data.length
}

describe('decodeFrame', () => {
  it.each([
    ['an empty body', async () => new Uint8Array(), 'frame_not_jpeg'],
    ['a PNG', () => sharp(plainJpeg).png().toBuffer(), 'frame_not_jpeg'],
    ['a truncated header', async () => plainJpeg.subarray(0, 20), 'frame_corrupt'],
    ['a truncated scan', async () => plainJpeg.subarray(0, -500), 'frame_corrupt'],
    ['an edge of 1,025 px', () => createBlankJpeg(64, 1025), 'frame_dimensions_invalid'],
    ['an edge of 15 px', () => createBlankJpeg(15, 64), 'frame_dimensions_invalid'],
  ])('rejects %s', async (_, createBytes, code) => {
    await expect(decodeFrame(await createBytes())).rejects.toMatchObject({ code })
  })

  it('rejects huge declared dimensions from the header alone', async () => {
    const jpegBytes = await createBlankJpeg(64, 64)
    const startOfFrameOffset = jpegBytes.indexOf(Buffer.from([0xff, 0xc0]))
    jpegBytes.writeUInt16BE(60_000, startOfFrameOffset + 5)
    jpegBytes.writeUInt16BE(60_000, startOfFrameOffset + 7)
    await expect(decodeFrame(jpegBytes)).rejects.toThrow('received 60000x60000')
  })

  it('reduces a 1,024 px frame to the 512 px scale that the metrics expect', async () => {
    const { width, height } = await decodeFrame(await createBlankJpeg(768, 1024))
    expect([width, height]).toEqual([384, 512])
  })

  it.each<[string, (image: Sharp) => Sharp]>([
    ['progressive', (image) => image.jpeg({ progressive: true })],
    ['EXIF orientation 2', (image) => image.flop().withMetadata({ orientation: 2 })],
    ['EXIF orientation 3', (image) => image.rotate(180).withMetadata({ orientation: 3 })],
    ['EXIF orientation 6', (image) => image.rotate(270).withMetadata({ orientation: 6 })],
    ['EXIF orientation 8', (image) => image.rotate(90).withMetadata({ orientation: 8 })],
  ])('decodes to the pixels of the plain JPEG: %s', async (_, convertImage) => {
    const image = await decodeFrame(await convertImage(sharp(plainJpeg)).toBuffer())
    expect(getMeanDifference(image, await decodeFrame(plainJpeg))).toBeLessThan(4)
  })

  it('decodes a CMYK JPEG to the pixels of the plain one, less the loss of gamut', async () => {
    const image = await decodeFrame(await sharp(plainJpeg).toColourspace('cmyk').toBuffer())
    expect(getMeanDifference(image, await decodeFrame(plainJpeg))).toBeLessThan(8)
  })

  it('decodes a single-channel JPEG to the pixels of a three-channel gray one', async () => {
    const singleChannelJpeg = await sharp(plainJpeg).toColourspace('b-w').toBuffer()
    expect((await sharp(singleChannelJpeg).metadata()).channels).toBe(1)
    const expectedImage = await decodeFrame(await sharp(plainJpeg).greyscale().toBuffer())
    expect(getMeanDifference(await decodeFrame(singleChannelJpeg), expectedImage)).toBeLessThan(1)
  })
})
