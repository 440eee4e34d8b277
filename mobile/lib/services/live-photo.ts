import type { ComponentType } from 'react'

export interface LivePhotoPlayerProps {
  photoUri: string
  pairedVideoUri: string
  /** The movie starts from its beginning each time this becomes true. */
  isPlaying: boolean
  /** Called when the movie has played to its end or cannot be played. */
  onPlaybackEnd(): void
}

export interface LivePhotoService {
  /** Fits the movie inside its parent. It takes no touches and draws nothing unless `isPlaying`. */
  PlayerView: ComponentType<LivePhotoPlayerProps>
}
