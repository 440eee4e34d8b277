import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useThemeColors } from '@/components/ui/theme'

export function LoadingIndicator(): ReactNode {
  const color = useThemeColors().primary
  return (
    <ActivityIndicator aria-label="Loading photos" size="large" color={color} className="flex-1" />
  )
}

export function LoadFailure(): ReactNode {
  const { loadNextPage } = useRuntime().photoStorage
  return (
    <EmptyState
      icon={CircleAlert}
      title="Couldn’t load your photos"
      description="They’re still on your phone. Check that it has free storage, then try again.">
      <Button label="Try again" onPress={loadNextPage} />
    </EmptyState>
  )
}
