import { useEffect } from 'react'
import { useRuntime } from '@/lib/runtime/runtime-context'

/**
 * Has the screen reader announce each new `text`, because iOS has no live regions. A new
 * `occurrenceKey` repeats the same text. A text that is replaced while it waits is dropped.
 */
export function useAnnouncement(text: string | null | undefined, occurrenceKey?: unknown): void {
  const { services, speechOutput } = useRuntime()
  useEffect(() => {
    if (!text || !services.screenReader.getState().isEnabled) return
    const abortController = new AbortController()
    void speechOutput.speakText(text, { signal: abortController.signal })
    return () => abortController.abort()
  }, [text, occurrenceKey, services, speechOutput])
}
