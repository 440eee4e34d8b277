import { useLocalSearchParams } from 'expo-router'
import ImageOff from 'lucide-react-native/icons/image-off'
import type { ReactNode } from 'react'
import { LoadFailure, LoadingIndicator } from '@/components/gallery/list-states'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { returnToCamera } from '@/components/ui/navigation'
import { Screen } from '@/components/ui/screen'
import { ScreenHeader } from '@/components/ui/screen-header'
import { PhotoBrowser } from './photo-browser'
import { useViewerSelection } from './use-viewer-selection'

export function ViewerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <Screen scheme="dark">
      <ViewerContent key={id} initialId={id} />
    </Screen>
  )
}

function ViewerContent({ initialId }: { initialId: string }): ReactNode {
  const { status, index, selectIndex, deleteSelectedPhoto } = useViewerSelection(initialId)
  if (status === 'ready') {
    return <PhotoBrowser index={index} onIndexChange={selectIndex} onDelete={deleteSelectedPhoto} />
  }
  return (
    <>
      <ScreenHeader title="Photo" />
      {status === 'loading' && <LoadingIndicator />}
      {status === 'failed' && <LoadFailure />}
      {status === 'unavailable' && (
        <EmptyState
          icon={ImageOff}
          title="This photo isn’t available"
          description="It may have been deleted. If your phone is locked, unlock it to see earlier photos.">
          <Button label="Open Camera" onPress={returnToCamera} />
        </EmptyState>
      )}
    </>
  )
}
