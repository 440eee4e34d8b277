import { useEffect, useRef, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useAnnouncement } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import type { PermissionName } from '@/lib/services/device'
import { StepActions } from './step-actions'
import { StepExplanation } from './step-explanation'
import { StepIllustration } from './step-illustration'
import { TEXTS_BY_STEP } from './step-texts'

export function OnboardingScreen({ step }: { step: PermissionName }): ReactNode {
  const { steps } = useRuntime().onboardingController
  const stepNumber = steps.indexOf(step) + 1
  const progressText = `Step ${stepNumber} of ${steps.length}`
  const { label, reason, privacyNote } = TEXTS_BY_STEP[step]
  // The focus stays on Continue while the content above it changes.
  useAnnouncement(`${progressText}: ${label}. ${reason} ${privacyNote}`)

  const scrollRef = useRef<ScrollView>(null)
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }, [step])

  return (
    <Screen>
      <View className="flex-row items-center justify-between px-6 pb-4 pt-5">
        <Text variant="label" className="text-foreground">
          Smidge
        </Text>
        <View accessible role="img" aria-label={progressText}>
          <Text variant="label">{`${stepNumber} / ${steps.length}`}</Text>
        </View>
      </View>
      {/* The buttons scroll too, so that large text cannot hide the explanation behind them. */}
      <ScrollView ref={scrollRef} contentContainerClassName="grow gap-4 px-6 pb-2">
        <StepIllustration step={step} />
        <StepExplanation step={step} />
        <StepActions step={step} />
      </ScrollView>
    </Screen>
  )
}
