import type { ScreenReader } from '@/lib/services/device'
import { createDevStore } from '../state/dev-store'

/** A browser cannot detect a screen reader, so the dev panel sets `isEnabled`. */
export const screenReaderStore = createDevStore('screenReader', {
  isEnabled: false,
  announcedTexts: [] as string[],
})

export const fakeScreenReader: ScreenReader = {
  ...screenReaderStore,
  announceText: (text) =>
    screenReaderStore.setState(({ announcedTexts }) => ({
      announcedTexts: [...announcedTexts, text],
    })),
}
