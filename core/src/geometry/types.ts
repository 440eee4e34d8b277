import { z } from 'zod'

/** Coordinates are fractions of the image, with the origin at the top left. */
export const normalizedPointSchema = z.object({ x: z.number(), y: z.number() })
export const normalizedRectSchema = normalizedPointSchema.extend({
  width: z.number(),
  height: z.number(),
})

export type NormalizedPoint = z.infer<typeof normalizedPointSchema>
export type NormalizedRect = z.infer<typeof normalizedRectSchema>

export type FrameEdge = 'left' | 'top' | 'right' | 'bottom'
export type FrameMargins = Record<FrameEdge, number>

export interface PixelSize {
  width: number
  height: number
}

/** 8-bit sRGB, four channels, top row first. */
export interface RgbaImage extends PixelSize {
  data: Uint8Array | Uint8ClampedArray
}
