import type { CSSProperties, ReactNode } from 'react'
import type { LivePhotoPlayerProps, LivePhotoService } from '@/lib/services/photos'

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
}

export const fakeLivePhoto: LivePhotoService = { PlayerView: VideoPlayerView }

function VideoPlayerView({
  pairedVideoUri,
  isPlaying,
  onPlaybackEnd,
}: LivePhotoPlayerProps): ReactNode {
  if (!isPlaying) return null
  return (
    <video
      aria-hidden
      autoPlay
      muted
      playsInline
      src={pairedVideoUri}
      style={VIDEO_STYLE}
      onEnded={onPlaybackEnd}
      onError={onPlaybackEnd}
    />
  )
}
