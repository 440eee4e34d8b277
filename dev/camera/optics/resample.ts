import type { NormalizedRect, PixelSize, RgbaImage } from '@smidge/core/geometry/types'
import { clampNumber, decodeSrgb } from '@smidge/core/math'
import { mapImagePointToPhoto, type ViewTransform } from './view-transform'

/** Linear light, three channels, top row first. */
export interface LinearImage extends PixelSize {
  data: Float32Array
}

/** One little-endian RGBA pixel per element, so that red and blue interpolate in one operation. */
export interface MipLevel extends PixelSize {
  pixels: Int32Array
}

const MIN_MIP_EDGE_PX = 256
/** Bilinear sampling near one texel per pixel softens edges, which would read as missed focus. */
const MIN_TEXELS_PER_PIXEL = 1.25
/** For the same reason, a smaller photo is first enlarged to this long edge by a bicubic filter. */
export const ENLARGED_PHOTO_EDGE_PX = 2000
/** Limits of the reflected border strip, as fractions of the photo. The maximum excludes bystanders. */
const MIN_BORDER_FRACTION = 0.03
const MAX_BORDER_FRACTION = 0.15
const RED_BLUE_MASK = 0xff00ff
const GREEN_MASK = 0xff00
export const LINEAR_BY_LEVEL = Float32Array.from({ length: 256 }, (_, level) =>
  decodeSrgb(level / 255)
)

export function createMipLevels({ width, height, data }: RgbaImage): MipLevel[] {
  let level: MipLevel = { width, height, pixels: new Int32Array(new Uint8Array(data).buffer) }
  const levels = [level]
  while (Math.min(level.width, level.height) >= 2 * MIN_MIP_EDGE_PX) {
    level = halveLevel(level)
    levels.push(level)
  }
  return levels
}

/**
 * Fills `target` with the view's part of the photo. Beyond each edge a border strip that excludes
 * `subjectBox` is reflected repeatedly, so that a wide view has no second subject.
 */
export function resampleView(
  levels: MipLevel[],
  view: ViewTransform,
  subjectBox: NormalizedRect | null,
  target: LinearImage
): void {
  const { width, height, data } = target
  const { pixels, width: levelWidth, height: levelHeight } = selectLevel(levels, view, width)
  const stepX = (view.xAxis.x * levelWidth) / width
  const stepY = (view.xAxis.y * levelHeight) / width
  const maxX = levelWidth - 1
  const maxY = levelHeight - 1
  const left = maxX * getBorderFraction(subjectBox && subjectBox.x)
  const right = maxX * getBorderFraction(subjectBox && 1 - subjectBox.x - subjectBox.width)
  const top = maxY * getBorderFraction(subjectBox && subjectBox.y)
  const bottom = maxY * getBorderFraction(subjectBox && 1 - subjectBox.y - subjectBox.height)

  for (let row = 0, offset = 0; row < height; row++) {
    const rowStart = mapImagePointToPhoto(view, { x: 0.5 / width, y: (row + 0.5) / height })
    let x = rowStart.x * levelWidth - 0.5
    let y = rowStart.y * levelHeight - 0.5
    for (let column = 0; column < width; column++, offset += 3, x += stepX, y += stepY) {
      const fixedX = (reflectCoordinate(x, maxX, left, right) * 256) | 0
      const fixedY = (reflectCoordinate(y, maxY, top, bottom) * 256) | 0
      const topIndex = (fixedY >> 8) * levelWidth + (fixedX >> 8)
      const bottomIndex = topIndex + levelWidth
      const pixel = mixPixels(
        mixPixels(pixels[topIndex], pixels[topIndex + 1], fixedX & 255),
        mixPixels(pixels[bottomIndex], pixels[bottomIndex + 1], fixedX & 255),
        fixedY & 255
      )
      data[offset] = LINEAR_BY_LEVEL[pixel & 255]
      data[offset + 1] = LINEAR_BY_LEVEL[(pixel >> 8) & 255]
      data[offset + 2] = LINEAR_BY_LEVEL[(pixel >> 16) & 255]
    }
  }
}

function selectLevel(levels: MipLevel[], view: ViewTransform, outputWidth: number): MipLevel {
  const hasEnoughTexels = ({ width, height }: MipLevel): boolean =>
    Math.hypot(view.xAxis.x * width, view.xAxis.y * height) >= outputWidth * MIN_TEXELS_PER_PIXEL
  return levels.findLast(hasEnoughTexels) ?? levels[0]
}

function halveLevel(source: MipLevel): MipLevel {
  const width = source.width >> 1
  const height = source.height >> 1
  const pixels = new Int32Array(width * height)
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const topIndex = 2 * (row * source.width + column)
      const bottomIndex = topIndex + source.width
      pixels[row * width + column] = mixPixels(
        mixPixels(source.pixels[topIndex], source.pixels[topIndex + 1], 128),
        mixPixels(source.pixels[bottomIndex], source.pixels[bottomIndex + 1], 128),
        128
      )
    }
  }
  return { width, height, pixels }
}

/** `weight` is that of `second`, in 256ths. */
function mixPixels(first: number, second: number, weight: number): number {
  const redBlue =
    Math.imul(first & RED_BLUE_MASK, 256 - weight) + Math.imul(second & RED_BLUE_MASK, weight)
  const green = Math.imul(first & GREEN_MASK, 256 - weight) + Math.imul(second & GREEN_MASK, weight)
  return (((redBlue + 0x800080) >> 8) & RED_BLUE_MASK) | (((green + 0x8000) >> 8) & GREEN_MASK)
}

function getBorderFraction(gapToSubject: number | null): number {
  return clampNumber(0.8 * (gapToSubject ?? 1), MIN_BORDER_FRACTION, MAX_BORDER_FRACTION)
}

/** The result is in [0, `maximum`), so that the next texel exists. */
function reflectCoordinate(
  coordinate: number,
  maximum: number,
  startBorder: number,
  endBorder: number
): number {
  if (coordinate < 0) return foldDistance(-coordinate, startBorder)
  if (coordinate < maximum) return coordinate
  return maximum - Math.max(1 / 256, foldDistance(coordinate - maximum, endBorder))
}

/** A triangle wave of `distance` between 0 and `amplitude`. */
function foldDistance(distance: number, amplitude: number): number {
  const period = 2 * amplitude
  return Math.abs(distance - period * Math.floor(distance / period + 0.5))
}
