import { Children, Fragment, type ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from './card'
import { Heading } from './text'

interface ListSectionProps {
  title: string
  children: ReactNode
}

/** A titled card with a divider between its children. */
export function ListSection({ title, children }: ListSectionProps): ReactNode {
  return (
    <View className="gap-2">
      <Heading level={2} variant="label" className="px-1">
        {title}
      </Heading>
      <Card className="py-0.5">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View className="h-px bg-border" />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  )
}
