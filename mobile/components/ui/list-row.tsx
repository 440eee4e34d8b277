import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, View, type PressableProps } from 'react-native'
import { Icon } from './icon'
import { Text } from './text'
import { mergeClassNames } from './theme'

const ROW_CLASS_NAME = 'min-h-[58px] flex-row items-center gap-3 py-2'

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
