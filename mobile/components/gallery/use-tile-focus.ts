import { useState } from 'react'
import type { View } from 'react-native'

interface TileFocus {
  getFocusProps(photoId: string): { ref(view: View | null): void; onFocus(): void }
  /** Gives the keyboard focus back to the tile that last had it, when that tile next mounts. */
  requestFocusReturn(): void
}

export function useTileFocus(): TileFocus {
  return useState(createTileFocus)[0]
}

function createTileFocus(): TileFocus {
  let lastFocusedId: string | null = null
  let requestedId: string | null = null
  return {
    getFocusProps: (photoId) => ({
      ref(view) {
        if (!view || photoId !== requestedId) return
        requestedId = null
        view.focus()
      },
      onFocus: () => (lastFocusedId = photoId),
    }),
    requestFocusReturn: () => (requestedId = lastFocusedId),
  }
}
