import { selectSessionStatus } from '@smidge/core/coaching/machine/selectors'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Square from 'lucide-react-native/icons/square'
import { useRef, type ReactNode } from 'react'
import { Pressable } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore, useCoachState } from '@/components/runtime/store-hooks'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/components/ui/theme'
import { selectIsCoachingAvailable } from '@/lib/camera/camera-store'

/** The second press of a double tap would end a session just paid for, or pay for another. */
const DOUBLE_TAP_INTERVAL_MS = 500

export function CoachButton(): ReactNode {
  const { coachRunner } = useRuntime()
  const isIdle = useCoachState(selectSessionStatus) === 'idle'
  const isAvailable = useCameraStore(selectIsCoachingAvailable)
  const lastPressRef = useRef({ timeMs: -Infinity, wasIdle: true })

  function toggleSession(): void {
    const { timeMs, wasIdle } = lastPressRef.current
    if (isIdle !== wasIdle && performance.now() - timeMs < DOUBLE_TAP_INTERVAL_MS) return
    lastPressRef.current = { timeMs: performance.now(), wasIdle: isIdle }
    if (isIdle) coachRunner.startSession()
    else coachRunner.stopSession()
  }

  return (
    <Pressable
      role="button"
      aria-label={isIdle ? 'Coach' : 'Coach, end session'}
      disabled={!isAvailable}
      className={mergeClassNames(
        'size-[60px] items-center justify-center gap-0.5 rounded-full bg-primary active:opacity-70',
        !isAvailable && 'opacity-50'
      )}
      onPress={toggleSession}>
      <Icon
        icon={isIdle ? AudioLines : Square}
        color="primary-foreground"
        size={18}
        strokeWidth={2}
      />
      {/* The control row has a fixed height, so this label keeps its size, as in a tab bar. */}
      <Text
        allowFontScaling={false}
        className="font-sans-semibold text-[13px] leading-[16px] text-primary-foreground">
        {isIdle ? 'Coach' : 'End'}
      </Text>
    </Pressable>
  )
}
