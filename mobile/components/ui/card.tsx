import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { mergeClassNames } from './theme'

export function Card({ className, ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClassNames('rounded-xl border border-border bg-card p-4', className)}
      {...viewProps}
    />
  )
}
