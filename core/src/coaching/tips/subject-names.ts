import { isPetLabel, type SubjectLabel } from '../scene-analysis'
import type { TipContext } from './types'

interface SubjectNames {
  /** The whole subject, as the object of a sentence. */
  whole: string
  /** The part that the user is asked to tap. */
  tapTarget: string
}

const NAMES_BY_LABEL: Record<SubjectLabel, SubjectNames> = {
  person: { whole: 'them', tapTarget: 'their face' },
  group: { whole: 'everyone', tapTarget: 'the circled face' },
  dog: { whole: 'your dog', tapTarget: 'your dog' },
  cat: { whole: 'your cat', tapTarget: 'your cat' },
  pet: { whole: 'your pet', tapTarget: 'your pet' },
  animal: { whole: 'your subject', tapTarget: 'your subject' },
  food: { whole: 'the food', tapTarget: 'the food' },
  document: { whole: 'the page', tapTarget: 'the page' },
  object: { whole: 'your subject', tapTarget: 'your subject' },
}
const SELFIE_NAMES: SubjectNames = { whole: 'you', tapTarget: 'your face' }
const UNKNOWN_SUBJECT_NAMES: SubjectNames = { whole: 'your subject', tapTarget: 'the circle' }

export function getSubjectNames(context: TipContext): SubjectNames {
  const { subjectLabel, memberCount, lens } = context
  if (isSelfie(context)) return SELFIE_NAMES
  if (subjectLabel === 'group' && memberCount === 2) {
    return { ...NAMES_BY_LABEL.group, whole: lens === 'front' ? 'both of you' : 'both of them' }
  }
  return subjectLabel ? NAMES_BY_LABEL[subjectLabel] : UNKNOWN_SUBJECT_NAMES
}

export function isSelfie({ subjectLabel, lens }: TipContext): boolean {
  return subjectLabel === 'person' && lens === 'front'
}

/** The subject and its verb at the start of a sentence, as in "Your dog is". */
export function formatSubjectClause(context: TipContext): string {
  const { subjectLabel, memberCount = 1 } = context
  const name = subjectLabel ? getSubjectNames(context).whole : 'the picture'
  if (name === 'them') return 'They’re'
  if (name === 'you') return 'You’re'
  const capitalizedName = name[0].toUpperCase() + name.slice(1)
  if (subjectLabel && isPetLabel(subjectLabel) && memberCount > 1) return `${capitalizedName}s are`
  return `${capitalizedName} ${name.startsWith('both') ? 'are' : 'is'}`
}

/** Opens a direction that is spoken to the people in a group. */
export function getGroupAddress({ memberCount }: TipContext): string {
  return memberCount === 2 ? 'Both of you' : 'Everyone'
}
