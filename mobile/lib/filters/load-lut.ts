import { findFilter } from './filter-catalog'
import { decodeLut, type Lut } from './lut'

/**
 * The assets are lazily evaluated JSON modules, so loading is synchronous and reads no file. An
 * image asset would not do: in an Android release it is a resource that expo-gl cannot open.
 */
export function loadLut(filterId: string): Lut {
  const filter = findFilter(filterId)
  if (!filter) throw new RangeError(`filterId "${filterId}" is not in the catalogue`)
  const requireAsset = require.context('../../assets/filters/luts', false, /\.json$/)
  return decodeLut(requireAsset(`./${filter.lutAsset}`))
}
