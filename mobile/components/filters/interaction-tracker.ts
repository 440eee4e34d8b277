/** Covers the gap between two taps or swipes. */
export const INTERACTION_END_DELAY_MS = 800

/** Android cancels the touch when a drag starts, so each is tracked on its own. */
type ContactType = 'touch' | 'drag'

interface InteractionTracker {
  startContact(contactType: ContactType): void
  endContact(contactType: ContactType): void
  /** Extends a running interaction through a fling. A scroll by the app starts none. */
  reportScroll(): void
  endInteraction(): void
}

export function createInteractionTracker(
  onChange: (isInteracting: boolean) => void
): InteractionTracker {
  const contactTypes = new Set<ContactType>()
  let isInteracting = false
  let timeoutId: ReturnType<typeof setTimeout> | undefined

  function restartEndTimer(): void {
    clearTimeout(timeoutId)
    if (isInteracting && contactTypes.size === 0) {
      timeoutId = setTimeout(endInteraction, INTERACTION_END_DELAY_MS)
    }
  }

  function endInteraction(): void {
    clearTimeout(timeoutId)
    contactTypes.clear()
    isInteracting = false
    onChange(false)
  }

  return {
    startContact(contactType) {
      clearTimeout(timeoutId)
      contactTypes.add(contactType)
      isInteracting = true
      onChange(true)
    },
    endContact(contactType) {
      contactTypes.delete(contactType)
      restartEndTimer()
    },
    reportScroll: restartEndTimer,
    endInteraction,
  }
}
