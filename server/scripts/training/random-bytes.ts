import { createHash } from 'node:crypto'

/** Uniform bytes that depend only on `seed`, so that training is reproducible. */
export function createRandomBytes(seed: string, byteCount: number): Buffer {
  return createHash('shake256', { outputLength: byteCount }).update(seed).digest()
}

export function getRandomNumber(seed: string, minimum = 0, maximum = 1): number {
  return minimum + ((maximum - minimum) * createRandomBytes(seed, 4).readUInt32LE()) / 2 ** 32
}
