import Images from 'lucide-react-native/icons/images'
import type { ReactNode } from 'react'
import { usePhotoList } from '@/components/runtime/store-hooks'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { returnToCamera } from '@/components/ui/navigation'
import { Screen } from '@/components/ui/screen'
import { ScreenHeader } from '@/components/ui/screen-header'
import { LoadFailure, LoadingIndicator } from './list-states'
import { PhotoGrid } from './photo-grid'

export function GalleryScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Gallery" />
      <GalleryContent />
    </Screen>
  )
}

function GalleryContent(): ReactNode {
  const { status, photos } = usePhotoList()
  if (photos.length > 0) return <PhotoGrid />
  if (status === 'loading') return <LoadingIndicator />
  if (status === 'failed') return <LoadFailure />
  return (
    <EmptyState
      icon={Images}
      title="No photos yet"
      description="The photos you take with Smidge will show up here.">
      <Button label="Open Camera" onPress={returnToCamera} />
    </EmptyState>
  )
}
