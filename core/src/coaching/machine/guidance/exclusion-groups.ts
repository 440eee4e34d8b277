import { CUE_POLICIES, type CueId } from '../../cue'
import type { CoachState } from '../coach-state'
import type { GuidanceState } from './guidance-state'

const SIZE_CUE_IDS: readonly CueId[] = ['zoom_in', 'zoom_out']

/** Whether an earlier cue rules `cueId` out. That cue may still resume, or be overshot. */
export function isCueExcluded({ guidance, device }: CoachState, cueId: CueId): boolean {
  if (SIZE_CUE_IDS.includes(cueId))
    return guidance.lockedZoomFactor === device.cameraState.zoomFactor
  if (cueId === 'move_back' && guidance.shownCueIds.includes('zoom_in')) return true
  const { oppositeCueId } = CUE_POLICIES[cueId]
  const shownCueId = findShownCueId(guidance, getExclusionGroup(cueId))
  return shownCueId !== undefined && shownCueId !== cueId && shownCueId !== oppositeCueId
}

export function getExclusionGroup(cueId: CueId): string | undefined {
  const { family, role, isFollowedByMovement } = CUE_POLICIES[cueId]
  if (role === 'fault') return isFollowedByMovement ? 'composition' : undefined
  return role === 'suggestion' ? role : family
}

export function findShownCueId(
  { shownCueIds }: GuidanceState,
  exclusionGroup: string | undefined
): CueId | undefined {
  if (!exclusionGroup) return undefined
  return shownCueIds.find((id) => getExclusionGroup(id) === exclusionGroup)
}

/** The guidance fields that change when the step of `cueId` starts. */
export function recordShownCue(
  { guidance, device }: CoachState,
  cueId: CueId
): Pick<GuidanceState, 'shownCueIds' | 'lockedZoomFactor'> {
  const isSizeCoached =
    cueId === 'move_back' || guidance.shownCueIds.some((id) => SIZE_CUE_IDS.includes(id))
  const isLocking = isSizeCoached && getExclusionGroup(cueId) === 'composition'
  return {
    shownCueIds: [...new Set([...guidance.shownCueIds, cueId])],
    lockedZoomFactor: isLocking ? device.cameraState.zoomFactor : guidance.lockedZoomFactor,
  }
}
