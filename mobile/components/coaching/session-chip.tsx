import { selectRemainingSeconds } from '@smidge/core/coaching/machine/selectors'
import { getRemainingSessionCount } from '@smidge/core/entitlement/entitlement'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import type { ReactNode } from 'react'
import { useCoachState, useEntitlement } from '@/components/runtime/store-hooks'
import { Chip } from '@/components/ui/chip'

/** Hidden on an installation that has never been online, whose quota is unknown. */
export function SessionChip(): ReactNode {
  const entitlement = useEntitlement()
  const remainingSeconds = useCoachState(selectRemainingSeconds)
  if (!entitlement) return null

  const sessionCount = getRemainingSessionCount(entitlement)
  const texts = [`${sessionCount} left`]
  const labels = [`${sessionCount} coaching ${sessionCount === 1 ? 'session' : 'sessions'} left`]
  if (remainingSeconds !== null) {
    texts.push(formatDuration(remainingSeconds))
    labels.push(`${remainingSeconds} seconds to go in this one`)
  }
  return (
    <Chip
      accessible
      role="img"
      aria-label={labels.join(', ')}
      text={texts.join(' · ')}
      icon={AudioLines}
      isReadout
      className="shrink"
    />
  )
}

function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`
}
