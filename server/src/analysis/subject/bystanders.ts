import { getBoundingRect, getRectCenter } from '@smidge/core/geometry/rect'
import type { PixelSize } from '@smidge/core/geometry/types'
import type { Detection } from '../models/detection'
import { isCentered } from './prominence'

/** In body heights. People who pose together stand within an arm's length. */
const MAX_COMPANION_DISTANCE = 0.65
/** A taller box may be a bust, whose height says little about an arm's length. */
const MAX_DISTANT_BODY_HEIGHT = 0.6
/** A photographer centres a group, so one that is further off is not what they are aiming at. */
const MAX_GROUP_CENTER_OFFSET = 0.08

/** Keeps only a distant, centred person when everyone else stands apart and to one side. */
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
