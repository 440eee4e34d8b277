import Link2Off from 'lucide-react-native/icons/link-2-off'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { returnToCamera } from '@/components/ui/navigation'
import { Screen } from '@/components/ui/screen'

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
