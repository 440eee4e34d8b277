import Check from 'lucide-react-native/icons/check'
import Download from 'lucide-react-native/icons/download'
import Lock from 'lucide-react-native/icons/lock'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import {
  useLibrarySaving,
  useLibraryStatuses,
  usePhotoActivity,
} from '@/components/gallery/photo-hooks'
import { SpinnerBadge } from '@/components/gallery/photo-thumbnail'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button, IconButton } from '@/components/ui/button'
import { Badge } from '@/components/ui/icon'
import type { Photo } from '@/lib/photos/photo'

const BADGE_CLASS_NAME = 'bottom-0 right-0 border border-border'

export function ViewerActions({ photo, onDelete }: { photo: Photo; onDelete(): void }): ReactNode {
  const { photoStorage } = useRuntime()
  const [isSharing, setIsSharing] = useState(false)

  async function sharePhoto(): Promise<void> {
    setIsSharing(true)
    await photoStorage.sharePhoto(photo.id)
    setIsSharing(false)
  }

  return (
    <View className="flex-row items-center gap-2 px-4 pb-4">
      <Button
        label="Share"
        icon={Share}
        isBusy={isSharing}
        className="flex-1 px-3"
        onPress={sharePhoto}
      />
      <SaveButton photo={photo} />
      <IconButton label="Delete" icon={Trash} className="size-[52px]" onPress={onDelete} />
    </View>
  )
}

/** It stays after the save, because Share would otherwise grow under the second tap of a double tap. */
function SaveButton({ photo }: { photo: Photo }): ReactNode {
  const { toastStore } = useRuntime()
  const { isPlanRequired, accessibleName, saveToLibrary } = useLibrarySaving()
  const status = useLibraryStatuses([photo])?.[0]
  const isCopying = usePhotoActivity(({ copyProgress }) => !!copyProgress?.ids.includes(photo.id))
  const isPresent = status === 'present'

  function handlePress(): void {
    if (isPresent) toastStore.showToast({ tone: 'success', text: 'Saved to Photos.' })
    else if (!isCopying) saveToLibrary([photo])
  }

  function renderBadge(): ReactNode {
    if (isPresent) return <Badge icon={Check} color="success" className={BADGE_CLASS_NAME} />
    if (isCopying) return <SpinnerBadge className={BADGE_CLASS_NAME} />
    return isPlanRequired && status && <Badge icon={Lock} className={BADGE_CLASS_NAME} />
  }

  return (
    <View>
      <IconButton
        label={isPresent ? 'Saved to Photos' : accessibleName}
        aria-busy={isCopying && !isPresent}
        icon={Download}
        className="size-[52px]"
        onPress={handlePress}
      />
      {renderBadge()}
    </View>
  )
}
