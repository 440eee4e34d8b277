// Renders assets/brand/mark.svg to the PNG files that app.config.ts names.
import path from 'node:path'
import sharp from 'sharp'
import { COLORS_BY_SCHEME } from '@/components/ui/tokens'

interface BrandImage {
  sizePx: number
  markSizePx: number
  /** Transparent if absent. */
  backgroundColor?: string
}

const BRAND_DIRECTORY = path.join(__dirname, '../assets/brand')
const { dark, light } = COLORS_BY_SCHEME

const IMAGE_BY_NAME: Record<string, BrandImage> = {
  'icon-production': { sizePx: 1024, markSizePx: 620, backgroundColor: dark.background },
  'icon-development': { sizePx: 1024, markSizePx: 620, backgroundColor: light.primary },
  // The mark's corners stay inside the circle of 66/108 that every launcher mask keeps.
  'adaptive-icon': { sizePx: 1024, markSizePx: 400 },
  // Android masks the splash image with a circle.
  splash: { sizePx: 1024, markSizePx: 620 },
  favicon: { sizePx: 96, markSizePx: 72, backgroundColor: dark.background },
}

for (const [name, image] of Object.entries(IMAGE_BY_NAME)) void writeImage(name, image)

async function writeImage(name: string, image: BrandImage): Promise<void> {
  const { sizePx, markSizePx, backgroundColor } = image
  const mark = sharp(path.join(BRAND_DIRECTORY, 'mark.svg')).resize(markSizePx)
  const marginPx = (sizePx - markSizePx) / 2
  const margins = { top: marginPx, right: marginPx, bottom: marginPx, left: marginPx }
  // The App Store rejects an icon with an alpha channel.
  if (backgroundColor) mark.flatten({ background: backgroundColor })
  await mark
    .extend({ ...margins, background: backgroundColor ?? 'transparent' })
    .png({ compressionLevel: 9 })
    .toFile(path.join(BRAND_DIRECTORY, `${name}.png`))
}
