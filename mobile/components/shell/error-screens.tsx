import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Link2Off from 'lucide-react-native/icons/link-2-off'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { returnToCamera } from '@/components/ui/navigation'
import { Screen } from '@/components/ui/screen'

/** Replaces the app after a failed launch or an uncaught render error. */
export function FailureView({ retry }: { retry(): void }): ReactNode {
  return (
    <View role="main" className="flex-1 bg-background">
      <EmptyState
        icon={CircleAlert}
        headingLevel={1}
        title="Something went wrong"
        description="Try again. If it keeps happening, check that your phone has free storage and reopen Smidge.">
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  )
}

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={Link2Off}
        headingLevel={1}
        title="Nothing at this link"
        description="It may be mistyped or out of date. Your photos and your camera are one tap away.">
        <Button label="Open Camera" onPress={returnToCamera} />
      </EmptyState>
    </Screen>
  )
}
