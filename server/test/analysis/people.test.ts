import { createCenteredRect } from '@smidge/core/geometry/rect'
import { describe, expect, it } from 'vitest'
import { hasPosingPerson, selectGroupMembers } from '../../src/analysis/subject/people'

const FRAME_SIZE = { width: 384, height: 512 }

function createPeople(centersX: number[], height = 0.25) {
  return centersX.map((x) => ({
    label: 'person',
    score: 0.8,
    box: createCenteredRect({ x, y: 0.5 }, 0.12, height),
  }))
}

describe('selectGroupMembers', () => {
  it.each([
    [1, 'a person and a bystander beyond MAX_MEMBER_GAP', createPeople([0.5, 0.15])],
    [2, 'a pair side by side', createPeople([0.5, 0.32])],
    [4, 'a row whose ends are far apart', createPeople([0.2, 0.8, 0.6, 0.4])],
    [2, 'two busts', createPeople([0.5, 0.1], 0.7)],
    [1, 'a person and a smaller one', [...createPeople([0.5], 0.7), ...createPeople([0.6], 0.15)]],
  ])('selects %d of %s', (expectedCount, _, people) => {
    expect(selectGroupMembers(people, FRAME_SIZE)).toHaveLength(expectedCount)
  })
})

describe('hasPosingPerson', () => {
  it.each([
    [true, 'a distant person near the center', createPeople([0.4])],
    [true, 'a distant pair', createPeople([0.45, 0.55])],
    [false, 'one of a crowd', createPeople([0.5, 0.2, 0.7])],
    [false, 'a person near an edge', createPeople([0.1])],
    [false, 'a person below minHeight', createPeople([0.5], 0.07)],
  ])('returns %s for %s', (expected, _, people) => {
    expect(hasPosingPerson(people)).toBe(expected)
  })
})
