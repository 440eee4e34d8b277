import type { PixelSize } from '@smidge/core/geometry/types'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { PhotoImage } from '@/components/gallery/photo-image'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Notice } from '@/components/ui/notice'
import type { Photo } from '@/lib/photos/photo'
import { formatPhotoLabel } from '@/lib/photos/photo-text'

const UNREADABLE_TEXT = 'This photo’s file is missing or damaged.'

interface PhotoPageProps {
  photo: Photo
  isZoomed: boolean
  isPlaying: boolean
  onLoad(size: PixelSize): void
  onPlaybackEnd(): void
}

export function PhotoPage({
  photo,
  isZoomed,
  onLoad,
  ...playbackProps
}: PhotoPageProps): ReactNode {
  const { livePhoto } = useRuntime().services
  const [failedUri, setFailedUri] = useState<string>()
  const label = formatPhotoLabel(photo)
  return (
    <View
      accessible
      role="img"
      aria-label={failedUri === photo.localUri ? `${label}. ${UNREADABLE_TEXT}` : label}
      className="flex-1 justify-center">
      {/* Shows while the full-size file is being decoded, and if that file is unreadable. */}
      <PhotoImage uri={photo.thumbnailUri} contentFit="contain" />
      <PhotoImage
        uri={photo.localUri}
        contentFit="contain"
        onLoad={({ source }) => onLoad(source)}
        onError={() => setFailedUri(photo.localUri)}
        fallback={<Notice icon={ImageOff} text={UNREADABLE_TEXT} className="m-4" />}
      />
      {/* The image above is decoded at the screen's size, which hides the detail of a zoom. */}
      {isZoomed && (
        <PhotoImage uri={photo.localUri} contentFit="contain" allowDownscaling={false} />
      )}
      {photo.movieUri && (
        <livePhoto.PlayerView
          photoUri={photo.localUri}
          pairedVideoUri={photo.movieUri}
          {...playbackProps}
        />
      )}
    </View>
  )
}
