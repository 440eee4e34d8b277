export type Random = () => number
export type Range = readonly [minimum: number, maximum: number]

export function drawUniform(random: Random, [minimum, maximum]: Range): number {
  return minimum + random() * (maximum - minimum)
}

/** Returns a generator of values in [0, 1): a Weyl sequence mixed by the MurmurHash3 finalizer. */
export function createSeededRandom(seed: number): () => number {
  let counter = seed | 0
  return () => {
    counter = (counter + 0x9e3779b9) | 0
    let hash = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b)
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35)
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32
  }
}
