import { useEffect } from 'react'
import { useRuntime } from '@/lib/runtime/runtime-context'

/** Has the screen reader announce each new `text`, because iOS has no live regions. */
export function useAnnouncement(text: string | null | undefined): void {
  const { screenReader } = useRuntime().services
  useEffect(() => {
    if (text && screenReader.getState().isEnabled) screenReader.announceText(text)
  }, [text, screenReader])
}
