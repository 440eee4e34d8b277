import { LivePhotoView, type LivePhotoViewType } from 'expo-live-photo'
import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { LivePhotoPlayerProps, LivePhotoService } from '@/lib/services/photos'

export const systemLivePhoto: LivePhotoService = {
  PlayerView: (props) => props.isPlaying && <LivePhotoPlayback {...props} />,
}

function LivePhotoPlayback({
  photoUri,
  pairedVideoUri,
  onPlaybackEnd,
}: LivePhotoPlayerProps): ReactNode {
  const viewRef = useRef<LivePhotoViewType>(null)
  // The native view decodes the pair at the size that it has when `source` is set.
  const [hasLayout, setHasLayout] = useState(false)
  return (
    <LivePhotoView
      ref={viewRef}
      source={hasLayout ? { photoUri, pairedVideoUri } : undefined}
      isMuted={false}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
      useDefaultGestureRecognizer={false}
      onLayout={() => setHasLayout(true)}
      onLoadComplete={() => viewRef.current?.startPlayback()}
      onLoadError={onPlaybackEnd}
      onPlaybackStop={onPlaybackEnd}
    />
  )
}
