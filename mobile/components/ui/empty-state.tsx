import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Icon } from './icon'
import { Heading, Text } from './text'

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  description: string
  /** 1 when the state fills a screen that has no other heading. */
  headingLevel?: 1 | 2
  /** The buttons that offer the next action. */
  children?: ReactNode
  /** Full-width buttons at the bottom. They scroll too, so that they never hide large text. */
  footer?: ReactNode
}

/** Fills its parent in place of content that is empty, unavailable or failed. */
export function EmptyState({
  icon,
  title,
  description,
  headingLevel = 2,
  children,
  footer,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow">
      <View className="grow items-center justify-center gap-3 p-6">
        <View className="mb-2 size-20 items-center justify-center rounded-2xl bg-secondary">
          <Icon icon={icon} size={34} color="primary" strokeWidth={1.5} />
        </View>
        <Heading level={headingLevel} variant="title" className="max-w-full text-center">
          {title}
        </Heading>
        <Text className="mb-3 w-full max-w-80 text-center text-muted-foreground">
          {description}
        </Text>
        {children}
      </View>
      {footer && <View className="gap-1 px-4 pb-4">{footer}</View>}
    </ScrollView>
  )
}
