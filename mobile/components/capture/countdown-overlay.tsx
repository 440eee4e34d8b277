import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useCameraStore, useCaptureState, useSetting } from '@/components/runtime/store-hooks'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/components/ui/theme'

/** Takes the position of `children`, which lie outside the preview, so that it covers no face. */
export function CountdownOverlay({ children }: { children: ReactNode }): ReactNode {
  const remainingSeconds = useCaptureState((state) => state.remainingSeconds)
  const rotationDegrees = useCameraStore((state) => state.rotationDegrees)
  const [timerSeconds] = useSetting('timerSeconds')
  const isCountingDown = remainingSeconds !== null

  return (
    <View>
      <View aria-hidden={isCountingDown} className={isCountingDown ? 'invisible' : 'visible'}>
        {children}
      </View>
      {isCountingDown && (
        <View
          accessible
          role="timer"
          aria-label={`Photo in ${remainingSeconds}`}
          className="absolute inset-0 flex-row items-center px-6">
          <TimeBar fraction={remainingSeconds / timerSeconds} className="items-end" />
          <Text
            allowFontScaling={false}
            className="w-32 text-center font-display text-[88px] leading-[104px]"
            style={{ transform: [{ rotate: `${-rotationDegrees}deg` }] }}>
            {remainingSeconds}
          </Text>
          <TimeBar fraction={remainingSeconds / timerSeconds} className="items-start" />
        </View>
      )}
    </View>
  )
}

function TimeBar({ fraction, className }: { fraction: number; className: string }): ReactNode {
  return (
    <View className={mergeClassNames('h-1.5 flex-1 rounded-full bg-border', className)}>
      <View className="h-full rounded-full bg-primary" style={{ width: `${100 * fraction}%` }} />
    </View>
  )
}
