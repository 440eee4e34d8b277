import { differenceCiede2000, lab65, lch65 } from 'culori'
import { readdirSync } from 'node:fs'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { FILTERS } from '@/lib/filter-catalog/catalog'
import { decodeLut } from '@/lib/filter-catalog/filter'
import { applyRecipe } from '@/scripts/filters/bake-lut'
import { RECIPES_BY_FAMILY } from '@/scripts/filters/recipes'
import { convertToCulori, type RgbColor } from '@/scripts/filters/rgb-color'
import { LUT_DIRECTORY, readLutAsset, SAMPLE_PHOTO_PATHS, sampleLut } from './lut-fixtures'

/** The sRGB values of the classic 24-patch color chart. */
const CHART_COLORS = parseColors(`
  735244 c29682 627a9d 576c43 8580b1 67bdaa d67e2c 505ba6 c15a63 5e3c6c 9dbc40 e0a32e
  383d96 469449 af363c e7c71f bb5695 0885a1 f3f3f2 c8c8c8 a0a0a0 7a7a79 555555 343434`)
/** The chart's two skin patches, one tone between them and one beyond each. */
const SKIN_COLORS = parseColors('4a3126 735244 a5734f c29682 ecc8b4')

const filters = FILTERS.map((filter) => ({
  ...filter,
  lut: decodeLut(readLutAsset(filter.lutAsset)),
}))
const getColorDifference = differenceCiede2000()

describe('LUT assets', () => {
  it('has one complete LUT per filter and no other file', () => {
    const expectedFileNames = FILTERS.map((filter) => filter.lutAsset)
    expect(readdirSync(LUT_DIRECTORY).sort()).toEqual(expectedFileNames.sort())
    for (const { lut } of filters) expect(lut.rgbBytes.length).toBe(3 * lut.size ** 3)
  })

  it('equals each current recipe at the nodes nearest to the chart patches', () => {
    for (const filter of filters) {
      const { name, lut, family } = filter
      const recipe = RECIPES_BY_FAMILY[family].find((candidate) => candidate.name === name)!
      const nodeStep = 255 / (lut.size - 1)
      const nodes = CHART_COLORS.map((levels) =>
        levels.map((level) => nodeStep * Math.round(level / nodeStep))
      )
      const expectedColors = nodes.map((levels) =>
        applyRecipe(normalizeLevels(levels), recipe).map((level) => Math.round(255 * level))
      )
      const colors = nodes.map((levels) => sampleLut(lut, levels))
      expect(colors, name).toEqual(expectedColors)
      const { sceneTags, pictureTraits, grain, vignette } = recipe
      expect(filter).toMatchObject({ sceneTags, pictureTraits, grain, vignette })
    }
  })

  it('keeps a mean CIEDE2000 of 3 between any two filters, and from Original', async () => {
    const inputColors = await readSamplePhotoColors()
    const outputs = [
      { name: 'Original', colors: inputColors.map(createColor) },
      ...filters.map(({ name, lut }) => ({
        name,
        colors: inputColors.map((levels) => createColor(sampleLut(lut, levels))),
      })),
    ]
    const closePairs = outputs.flatMap((first, index) =>
      outputs.slice(index + 1).flatMap((second) => {
        const differenceSum = first.colors.reduce(
          (sum, color, colorIndex) => sum + getColorDifference(color, second.colors[colorIndex]),
          0
        )
        const meanDifference = differenceSum / inputColors.length
        return meanDifference >= 3 ? [] : `${first.name}, ${second.name}: ${meanDifference}`
      })
    )
    expect(closePairs).toEqual([])
  }, 30_000)

  it('maps a gray ramp with no reversal, no step over 3 levels and no plateau over 6', () => {
    for (const { name, lut } of filters) {
      const ramp = Array.from({ length: 256 }, (_, level) => sampleLut(lut, [level, level, level]))
      const steps = ramp
        .slice(1)
        .flatMap((levels, index) => levels.map((level, channel) => level - ramp[index][channel]))
      const plateaus = ramp.slice(6).filter((levels, index) => `${levels}` === `${ramp[index]}`)
      expect.soft(Math.min(...steps), name).toBeGreaterThanOrEqual(0)
      expect.soft(Math.max(...steps), name).toBeLessThanOrEqual(3)
      expect.soft(plateaus, name).toHaveLength(0)
    }
  })

  it('keeps the hue, chroma and lightness of each skin tone in filters tagged person', () => {
    for (const { name, lut } of filters.filter(({ sceneTags }) => sceneTags.includes('person'))) {
      for (const levels of SKIN_COLORS) {
        const input = lch65(createColor(levels))
        const output = lch65(createColor(sampleLut(lut, levels)))
        const label = `${name} on ${levels}`
        expect.soft(Math.abs(output.h! - input.h!), `hue of ${label}`).toBeLessThan(15)
        expect.soft(output.c / input.c, `chroma of ${label}`).toBeGreaterThan(0.6)
        expect.soft(output.c / input.c, `chroma of ${label}`).toBeLessThan(1.4)
        expect.soft(Math.abs(output.l - input.l), `lightness of ${label}`).toBeLessThan(8)
      }
    }
  })
})

/** An 8×8 grid of single pixels from each photo. Averaged pixels would be less saturated. */
async function readSamplePhotoColors() {
  const buffers = await Promise.all(
    SAMPLE_PHOTO_PATHS.map((photoPath) =>
      sharp(photoPath).resize(8, 8, { fit: 'fill', kernel: 'nearest' }).raw().toBuffer()
    )
  )
  return parseColors(Buffer.concat(buffers).toString('hex'))
}

function parseColors(hexList: string) {
  return hexList.match(/\w{6}/g)!.map((hex) => [...Buffer.from(hex, 'hex')])
}

function normalizeLevels(levels: number[]) {
  return levels.map((level) => level / 255) as RgbColor
}

function createColor(levels: number[]) {
  return lab65(convertToCulori(normalizeLevels(levels)))
}
