import type { NormalizedRect, PixelSize, RgbaImage } from '../../geometry/types'

/**
 * Read access to one cropped, upright, unfiltered frame. The app implements it on a GL framebuffer
 * and the server on a decoded JPEG, so both run the same measurement.
 */
export interface FrameSampler {
  /** The long edge is at most `FRAME_LONG_EDGE_PX`. */
  frameSize: PixelSize
  /**
   * Resamples `region` to `outputSize` by nearest neighbour, because averaging would hide clipped
   * pixels and noise. A pixel-aligned region read at its own size is an exact copy.
   */
  readRegion(region: NormalizedRect, outputSize: PixelSize): RgbaImage
}
