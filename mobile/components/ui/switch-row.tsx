import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { AnimatedView } from './animation'
import { Icon } from './icon'
import { getKeyHandlers } from './key-handlers'
import { ListRow, type ListRowProps } from './list'
import { mergeClassNames } from './theme'
import { TRANSITION_DURATION_MS } from './tokens'

const THUMB_OFFSET_PX = 20

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'description'> {
  isChecked: boolean
  onChange(isChecked: boolean): void
}

/** The whole row is the switch, so its title is the accessible name and part of the touch target. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const toggleSwitch = (): void => onChange(!isChecked)
  return (
    <ListRow
      role="switch"
      aria-checked={isChecked}
      accessory={<SwitchIndicator isChecked={isChecked} />}
      onPress={toggleSwitch}
      {...getKeyHandlers({ ' ': toggleSwitch })}
      {...rowProps}
    />
  )
}

function SwitchIndicator({ isChecked }: { isChecked: boolean }): ReactNode {
  const offsetPx = isChecked ? THUMB_OFFSET_PX : 0
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offsetPx, { duration: TRANSITION_DURATION_MS }) }],
  }))
  return (
    <View
      className={mergeClassNames(
        'h-8 w-[52px] flex-row rounded-full border p-[3px]',
        isChecked ? 'border-primary bg-primary' : 'border-muted-foreground bg-secondary'
      )}>
      <AnimatedView style={thumbStyle}>
        <View
          className={mergeClassNames(
            'size-6 items-center justify-center rounded-full',
            isChecked ? 'bg-primary-foreground' : 'bg-muted-foreground'
          )}>
          {isChecked && <Icon icon={Check} size={14} strokeWidth={2.4} />}
        </View>
      </AnimatedView>
    </View>
  )
}
