import { clampNumber, decodeSrgb, encodeSrgb } from '@smidge/core/math'
import { LUT_SIZE, type Lut } from '@/lib/filter-catalog/filter'
import { adjustHues } from './hue-adjustments'
import type { Recipe } from './recipe'
import { mapChannels, mixChannels, type RgbColor } from './rgb-color'
import { applyToneCurve, applyToning } from './tone-stages'

export function bakeLut(recipe: Recipe): Lut {
  const rgbBytes = new Uint8Array(3 * LUT_SIZE ** 3)
  for (let nodeIndex = 0; nodeIndex < LUT_SIZE ** 3; nodeIndex++) {
    const inputColor = mapChannels(
      [1, LUT_SIZE, LUT_SIZE ** 2],
      (stride) => (Math.floor(nodeIndex / stride) % LUT_SIZE) / (LUT_SIZE - 1)
    )
    const outputBytes = applyRecipe(inputColor, recipe).map((level) => Math.round(255 * level))
    rgbBytes.set(outputBytes, 3 * nodeIndex)
  }
  return { size: LUT_SIZE, rgbBytes }
}

export function applyRecipe(inputColor: RgbColor, recipe: Recipe): RgbColor {
  let color = applyLinearStages(inputColor, recipe)
  color = clampColor(adjustHues(color, recipe))
  color = mapChannels(color, (level) => applyToneCurve(level, recipe.curve))
  return clampColor(applyToning(color, recipe.toning))
}

function applyLinearStages(color: RgbColor, { balance = {}, monochromeMix }: Recipe): RgbColor {
  const { exposureEv = 0, warmthEv = 0, tintEv = 0 } = balance
  const channelGainsEv = [warmthEv + tintEv / 2, -tintEv / 2, -warmthEv + tintEv / 2]
  const linearColor = mapChannels(color, decodeSrgb)

  return mapChannels(linearColor, (channelLevel, index) => {
    const level = monochromeMix ? mixChannels(linearColor, monochromeMix) : channelLevel
    const gain = 2 ** (exposureEv + channelGainsEv[index])
    // The gain falls to 1 at white, so no highlight clips or is tinted.
    return encodeSrgb((gain * level) / (1 + (gain - 1) * level))
  })
}

function clampColor(color: RgbColor): RgbColor {
  return mapChannels(color, (level) => clampNumber(level, 0, 1))
}
