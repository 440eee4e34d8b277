import { expect, type Locator, type Page } from '@playwright/test'
import type { NormalizedRect, PixelSize } from '@smidge/core/geometry/types'
import sharp from 'sharp'
import { getPagePoint } from './touch-gestures'

/** Clear of the chips, the readouts and a docked banner. */
const CENTRAL_REGION: NormalizedRect = { x: 0.1, y: 0.15, width: 0.7, height: 0.5 }

export interface LumaImage extends PixelSize {
  data: Uint8Array
}

/** Receives the gestures. At 390×844 and 3:4 its box is exactly the picture. */
export function getPreview(page: Page): Locator {
  return page.getByRole('img', { name: 'Camera preview' })
}

export async function waitForPreview(page: Page): Promise<void> {
  await expect(getPreview(page)).toHaveAttribute('aria-busy', 'false')
}

/** Its text is the readout, such as "1.5×". A press reveals "Zoom in" and "Zoom out". */
export function getZoomControl(page: Page): Locator {
  return page.getByRole('slider', { name: 'Zoom' })
}

/** A press reveals "Brightness up" and "Brightness down". */
export function getBrightnessControl(page: Page): Locator {
  return page.getByRole('slider', { name: 'Brightness' })
}

/** The displayed zoom factor or exposure bias. */
export async function getControlValue(control: Locator): Promise<number> {
  return Number(await control.getAttribute('aria-valuenow')) / 10
}

/** The pixels on screen, overlays included. `region` is in fractions of the preview's box. */
export async function capturePreview(page: Page, region = CENTRAL_REGION): Promise<LumaImage> {
  const preview = getPreview(page)
  const start = await getPagePoint(preview, region)
  const end = await getPagePoint(preview, {
    x: region.x + region.width,
    y: region.y + region.height,
  })
  const clip = { ...start, width: end.x - start.x, height: end.y - start.y }
  const { data, info } = await sharp(await page.screenshot({ clip }))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}

export function getMeanLuma({ data }: LumaImage): number {
  return data.reduce((sum, luma) => sum + luma, 0) / data.length
}

export function getMeanDifference(first: LumaImage, second: LumaImage): number {
  const data = first.data.map((luma, index) => Math.abs(luma - second.data[index]))
  return getMeanLuma({ ...first, data })
}

/** Mean absolute difference between horizontal neighbors. It rises as a picture gets sharper. */
export function getEdgeStrength(image: LumaImage): number {
  const data = image.data.map((luma, index) => (index % image.width ? image.data[index - 1] : luma))
  return getMeanDifference(image, { ...image, data })
}
