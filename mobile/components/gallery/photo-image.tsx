import { Image, type ImageProps } from 'expo-image'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

interface PhotoImageProps extends Pick<ImageProps, 'allowDownscaling' | 'onLoad'> {
  uri: string
  contentFit: 'cover' | 'contain'
  /** Changes when the view is reused for another photo, so that the last one does not linger. */
  recyclingKey?: string
  /** Replaces the image if its file is missing or cannot be decoded. */
  fallback?: ReactNode
  onError?(): void
}

/** Fills its parent, which carries the accessible name. */
export function PhotoImage({ uri, fallback, onError, ...imageProps }: PhotoImageProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string>()
  if (failedUri === uri) return fallback
  return (
    <Image
      accessibilityLabel=""
      source={uri}
      // A disk cache would keep a copy of a photo after its deletion.
      cachePolicy="memory"
      loading="eager"
      draggable={false}
      style={StyleSheet.absoluteFill}
      onError={() => {
        setFailedUri(uri)
        onError?.()
      }}
      {...imageProps}
    />
  )
}
