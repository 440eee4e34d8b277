import type { Subject, SubjectLabel } from '@smidge/core/coaching/scene-analysis'
import {
  getBoundingRect,
  getRectArea,
  getRectCenter,
  intersectRects,
} from '@smidge/core/geometry/rect'
import type { NormalizedRect } from '@smidge/core/geometry/types'
import type { Detection } from '../models/detection'

/** Distance from a box's centre to the frame's, as a fraction of the box's size. */
const MAX_CENTERED_OFFSET = 0.22

/** Whether the camera is aimed squarely at `box`. A small box must be closer to the centre. */
export function isCentered(box: NormalizedRect): boolean {
  const { x, y } = getRectCenter(box)
  const offset = Math.max(Math.abs(x - 0.5) / box.width, Math.abs(y - 0.5) / box.height)
  return offset <= MAX_CENTERED_OFFSET
}

/** How likely a detection is what the user is pointing at: confident, large and central. */
export function getProminence({ score, box }: Detection): number {
  const { x, y } = getRectCenter(box)
  return score * Math.sqrt(getRectArea(box)) * (1 - Math.hypot(x - 0.5, y - 0.5))
}

export function sortByProminence<Item extends Detection>(detections: readonly Item[]): Item[] {
  return detections.toSorted((first, second) => getProminence(second) - getProminence(first))
}

/** The intersection as a fraction of the smaller box: 1 when one box contains the other. */
export function getContainment(first: NormalizedRect, second: NormalizedRect): number {
  return (
    getRectArea(intersectRects(first, second)) / Math.min(getRectArea(first), getRectArea(second))
  )
}

/** Drops each detection that is mostly inside, or mostly around, one with a higher score. */
export function suppressNestedDetections<Item extends Detection>(
  detections: readonly Item[],
  maxContainment: number
): Item[] {
  const retained: Item[] = []
  for (const detection of detections.toSorted((first, second) => second.score - first.score)) {
    if (retained.every(({ box }) => getContainment(box, detection.box) <= maxContainment)) {
      retained.push(detection)
    }
  }
  return retained
}

export function createSubject(
  label: SubjectLabel,
  { box, score }: Omit<Detection, 'label'>
): Subject {
  return { label, box, focusBox: box, confidence: score }
}

/** One subject that spans all `members` and is focused on the first. */
export function combineSubjects(label: SubjectLabel, members: readonly Subject[]): Subject | null {
  if (members.length === 0) return null
  return { ...members[0], label, box: getBoundingRect(members.map(({ box }) => box)) }
}
