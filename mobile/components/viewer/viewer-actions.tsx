import { router } from 'expo-router'
import Download from 'lucide-react-native/icons/download'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/ui/button'
import type { Photo } from '@/lib/photos/photo'
import { useRuntime } from '@/lib/runtime/runtime-context'

export function ViewerActions({ photo, onDelete }: { photo: Photo; onDelete(): void }): ReactNode {
  const { photoStorage, tierStore } = useRuntime()
  const [isSharing, setIsSharing] = useState(false)

  async function sharePhoto(): Promise<void> {
    setIsSharing(true)
    await photoStorage.sharePhoto(photo.id)
    setIsSharing(false)
  }

  function copyToLibrary(): void {
    if (tierStore.getState().tier === 'free') router.navigate('/plans')
    else void photoStorage.copyToLibrary(photo.id)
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
      {photo.libraryAssetId === null && (
        <IconButton
          label="Save to Photos"
          icon={Download}
          className="size-[52px]"
          onPress={copyToLibrary}
        />
      )}
      <IconButton label="Delete" icon={Trash} className="size-[52px]" onPress={onDelete} />
    </View>
  )
}
