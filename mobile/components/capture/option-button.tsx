import type { LucideIcon } from 'lucide-react-native'
import { useState, type ReactNode } from 'react'
import { Pressable } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { Icon } from '@/components/ui/icon'
import { createLayoutHandler } from '@/components/ui/layout-handler'
import { Text } from '@/components/ui/text'
import { mergeClassNames, useThemeColors } from '@/components/ui/theme'
import type { ColorToken } from '@/components/ui/tokens'
import { UprightView, useUprightDegrees } from '@/components/ui/upright-view'

/** Below this width the longest values fit one row only in the smaller type. */
const MIN_REGULAR_WIDTH_PX = 375

const COLOR_BY_STATUS = {
  off: 'foreground',
  on: 'primary',
  unavailable: 'muted-foreground',
} satisfies Record<string, ColorToken>

interface OptionButtonProps {
  /** The accessible name: the option, then its value. */
  label: string
  text: string
  icon: LucideIcon
  status?: keyof typeof COLOR_BY_STATUS
  onPress(): void
}

export function OptionButton({
  label,
  text,
  icon,
  status = 'off',
  onPress,
}: OptionButtonProps): ReactNode {
  const { haptics } = useRuntime().services
  const isCompact = useCameraStore(
    ({ viewfinderSize: { width } }) => width > 0 && width < MIN_REGULAR_WIDTH_PX
  )
  const colorToken = COLOR_BY_STATUS[status]
  const color = useThemeColors()[colorToken]
  const uprightDegrees = useUprightDegrees()
  const [buttonHeight, setButtonHeight] = useState(0)
  const [textSize, setTextSize] = useState({ width: 0, height: 0 })
  const quarterTurnCount = (uprightDegrees / 90) % 2
  const textStyle = {
    color,
    // Sideways, a value longer than the bar is high would cover the preview. Its icon remains.
    opacity: quarterTurnCount !== 0 && textSize.width > buttonHeight ? 0 : 1,
    transform: [
      { translateX: (quarterTurnCount * (textSize.width - textSize.height)) / 2 },
      { rotate: `${uprightDegrees}deg` },
    ],
  }

  function handlePress(): void {
    haptics.playPattern('selection')
    onPress()
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={status === 'unavailable'}
      className={mergeClassNames(
        'min-h-11 min-w-12 grow items-center justify-center rounded-full active:opacity-70',
        isCompact ? 'gap-1 px-0.5' : 'gap-1.5 px-1',
        uprightDegrees === 0 || uprightDegrees === -90 ? 'flex-row' : 'flex-row-reverse'
      )}
      onLayout={createLayoutHandler(({ height }) => setButtonHeight(height))}
      onPress={handlePress}>
      <UprightView>
        <Icon icon={icon} color={colorToken} size={isCompact ? 16 : 18} />
      </UprightView>
      <Text
        variant="strong"
        className={isCompact ? 'text-xs' : 'text-sm'}
        style={textStyle}
        onLayout={createLayoutHandler(setTextSize)}>
        {text}
      </Text>
    </Pressable>
  )
}
