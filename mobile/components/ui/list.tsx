import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Children, Fragment, type ReactNode } from 'react'
import { Pressable, type PressableProps, View } from 'react-native'
import { Card } from './card'
import { Icon } from './icon'
import { Heading, Text } from './text'
import { mergeClassNames } from './theme'

const ROW_CLASS_NAME = 'min-h-[58px] flex-row items-center gap-3 py-2'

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

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon
  title: string
  description?: string
  isDestructive?: boolean
  /** A value or control beside the title. It moves under the title when both do not fit. */
  children?: ReactNode
  /** Fixed at the end of the row. Defaults to a chevron if the row is pressable. */
  accessory?: ReactNode
}

/** A row of a `ListSection`. It is a button if it has `onPress`. */
export function ListRow({
  icon,
  title,
  description,
  isDestructive,
  children,
  onPress,
  accessory = onPress && <Icon icon={ChevronRight} size={18} color="muted-foreground" />,
  ...pressableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      <Icon icon={icon} size={22} color={isDestructive ? 'destructive' : 'foreground'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text
            variant="strong"
            className={mergeClassNames('max-w-full', isDestructive && 'text-destructive')}>
            {title}
          </Text>
          {children}
        </View>
        {description && <Text variant="caption">{description}</Text>}
      </View>
      {accessory}
    </>
  )

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>
  return (
    <Pressable
      role="button"
      className={mergeClassNames(ROW_CLASS_NAME, '-mx-2 rounded-lg px-2 active:opacity-70')}
      onPress={onPress}
      {...pressableProps}>
      {content}
    </Pressable>
  )
}
