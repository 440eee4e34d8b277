import { router } from 'expo-router'
import Download from 'lucide-react-native/icons/download'
import Lock from 'lucide-react-native/icons/lock'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { usePlan } from '@/components/runtime/account-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Badge } from '@/components/ui/badge'
import { Button, IconButton } from '@/components/ui/button'
import type { Photo } from '@/lib/photos/photo'

export function ViewerActions({ photo, onDelete }: { photo: Photo; onDelete(): void }): ReactNode {
  const { photoStorage } = useRuntime()
  const isPlanRequired = usePlan().tier === 'free'
  const [isSharing, setIsSharing] = useState(false)

  async function sharePhoto(): Promise<void> {
    setIsSharing(true)
    await photoStorage.sharePhoto(photo.id)
    setIsSharing(false)
  }

  function copyToLibrary(): void {
    if (isPlanRequired) router.navigate('/plans')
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
        <View>
          <IconButton
            label={isPlanRequired ? 'Save to Photos, needs a plan' : 'Save to Photos'}
            icon={Download}
            className="size-[52px]"
            onPress={copyToLibrary}
          />
          {isPlanRequired && (
            <Badge icon={Lock} className="bottom-0 right-0 border border-border" />
          )}
        </View>
      )}
      <IconButton label="Delete" icon={Trash} className="size-[52px]" onPress={onDelete} />
    </View>
  )
}
