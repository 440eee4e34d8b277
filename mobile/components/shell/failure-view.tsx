import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'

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
