import type { Filter } from '@/lib/filter-catalog/filter'
import type { HueAdjustmentName } from './hue-adjustments'
import type { RgbColor } from './rgb-color'
import type { SplitToning } from './split-toning'
import type { ToneCurve } from './tone-curve'

/** One look. An omitted parameter changes nothing. */
export interface Recipe extends Pick<Filter, 'name' | 'sceneTags'> {
  balance?: ColorBalance
  /** Weights of linear red, green and blue, with a sum of 1. */
  monochromeMix?: RgbColor
  /** Chroma factor. */
  saturation?: number
  hueAdjustments?: HueAdjustmentName[]
  curve?: ToneCurve
  toning?: SplitToning
}

export interface ColorBalance {
  exposureEv?: number
  /** Added to red and subtracted from blue. */
  warmthEv?: number
  /** Positive is magenta and negative is green. */
  tintEv?: number
}
