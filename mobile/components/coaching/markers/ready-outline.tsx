import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MarkerLayer } from './marker-layer'

/** Shows the ready state at the edge of vision, for a user who is watching the subject. */
export function ReadyOutline(): ReactNode {
  return (
    <MarkerLayer>
      <View className="flex-1 rounded-xl border-[3px] border-success" />
    </MarkerLayer>
  )
}
