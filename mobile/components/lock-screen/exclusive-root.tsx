import { useId, useLayoutEffect, type ReactNode } from 'react'
import { createStore, useStore } from 'zustand'

const newestRootStore = createStore<{ rootId?: string }>(() => ({}))

/**
 * Renders `children` only in the React root that mounted last. Android's two activities each mount
 * a root in one JavaScript runtime, and the replaced activity outlives the start of the new one,
 * while the router and the camera session exist once.
 */
export function ExclusiveRoot({ children }: { children: ReactNode }): ReactNode {
  const rootId = useId()
  const isNewest = useStore(newestRootStore, (state) => state.rootId === rootId)
  useLayoutEffect(() => newestRootStore.setState({ rootId }), [rootId])
  return isNewest ? children : null
}
