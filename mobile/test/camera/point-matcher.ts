import { expect } from 'vitest'

export function matchPoint(x: number, y: number) {
  return { x: expect.closeTo(x, 9), y: expect.closeTo(y, 9) }
}
