import { getBoundingRect, getRectCenter } from '@smidge/core/geometry/rect'
import type { NormalizedRect, PixelSize } from '@smidge/core/geometry/types'
import type { Detection } from '../models/detection'

/** In body heights. People who pose together stand within an arm's length. */
const MAX_COMPANION_DISTANCE = 0.65
/** A taller box may be a bust, whose height says little about an arm's length. */
const MAX_DISTANT_BODY_HEIGHT = 0.6
/** In frame widths. A group whose center is within this offset is the subject as a whole. */
const MAX_GROUP_CENTER_OFFSET = 0.08
/** From a box's center to the frame's, as a fraction of the box's size. */
const MAX_CENTERED_OFFSET = 0.22
const POSING_PERSON = { minScore: 0.6, minHeight: 0.12, maxCenterOffset: 0.2, maxBodyCount: 2 }

/** Whether a view's `mainObject` is someone who is being photographed, not a passer-by. */
export function isPosingPerson(
  mainObject: Detection | undefined,
  bodies: readonly Detection[]
): boolean {
  return (
    mainObject?.label === 'person' &&
    mainObject.score >= POSING_PERSON.minScore &&
    mainObject.box.height >= POSING_PERSON.minHeight &&
    Math.abs(getRectCenter(mainObject.box).x - 0.5) <= POSING_PERSON.maxCenterOffset &&
    bodies.length <= POSING_PERSON.maxBodyCount
  )
}

/** Keeps only a distant, centered person when everyone else stands apart and to one side. */
export function removeBystanders<Person extends Detection>(
  people: readonly Person[],
  frameSize: PixelSize
): readonly Person[] {
  const target = people.find(({ box }) => box.height <= MAX_DISTANT_BODY_HEIGHT && isCentered(box))
  if (!target) return people
  const maxDistancePx = MAX_COMPANION_DISTANCE * target.box.height * frameSize.height
  const hasCompanion = people.some(
    (person) =>
      person !== target &&
      Math.abs(getRectCenter(person.box).x - getRectCenter(target.box).x) * frameSize.width <=
        maxDistancePx
  )
  const groupCenter = getRectCenter(getBoundingRect(people.map(({ box }) => box)))
  const isGroupCentered = Math.abs(groupCenter.x - 0.5) <= MAX_GROUP_CENTER_OFFSET
  return hasCompanion || isGroupCentered ? people : [target]
}

function isCentered(box: NormalizedRect): boolean {
  const { x, y } = getRectCenter(box)
  const offset = Math.max(Math.abs(x - 0.5) / box.width, Math.abs(y - 0.5) / box.height)
  return offset <= MAX_CENTERED_OFFSET
}
