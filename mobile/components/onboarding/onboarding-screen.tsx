import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { type ReactNode, useEffect, useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { useStore } from 'zustand'
import { useAnnouncement, useIsLocked } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Icon } from '@/components/ui/icon'
import { Screen } from '@/components/ui/screen'
import { Heading, Text } from '@/components/ui/text'
import type { PermissionName } from '@/lib/services/device'
import { StepIllustration } from './illustrations'
import { StepActions } from './step-actions'
import { TEXTS_BY_STEP } from './step-texts'

/** Shows onboarding in place of its children until it is complete. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const step = useStore(useRuntime().onboardingController.store, (state) => state.step)
  // The system shows no permission prompt over the Lock Screen.
  const isLocked = useIsLocked()
  return step && !isLocked ? <OnboardingScreen step={step} /> : children
}

function OnboardingScreen({ step }: { step: PermissionName }): ReactNode {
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

function StepExplanation({ step }: { step: PermissionName }): ReactNode {
  const { label, title, reason, privacyNote } = TEXTS_BY_STEP[step]
  return (
    <View className="mt-1 gap-2">
      <Text variant="label" className="text-primary">
        {label}
      </Text>
      <Heading level={1} variant="display">
        {title}
      </Heading>
      <Text className="text-muted-foreground">{reason}</Text>
      <View className="mt-1 flex-row items-center gap-2.5">
        <Icon icon={ShieldCheck} size={18} color="muted-foreground" />
        <Text variant="caption" className="flex-1">
          {privacyNote}
        </Text>
      </View>
    </View>
  )
}
