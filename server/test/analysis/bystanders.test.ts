import { createCenteredRect } from '@smidge/core/geometry/rect'
import { describe, expect, it } from 'vitest'
import { removeBystanders } from '../../src/analysis/subject/bystanders'

const FRAME_SIZE = { width: 384, height: 512 }

function createPeople(centersX: number[], height = 0.25) {
  return centersX.map((x) => ({
    label: 'person',
    score: 0.8,
    box: createCenteredRect({ x, y: 0.5 }, 0.12, height),
  }))
}

describe('removeBystanders', () => {
  it('keeps only the centered person when the other stands apart', () => {
    const people = createPeople([0.2, 0.5])
    expect(removeBystanders(people, FRAME_SIZE)).toEqual([people[1]])
  })

  it.each([
    ['a pair side by side', createPeople([0.32, 0.5])],
    ['a centered row with gaps', createPeople([0.2, 0.5, 0.8])],
    ['a pair of whom neither is centered', createPeople([0.1, 0.4])],
    ['two busts', createPeople([0.1, 0.5], 0.7)],
  ])('keeps %s', (_, people) => {
    expect(removeBystanders(people, FRAME_SIZE)).toEqual(people)
  })
})
