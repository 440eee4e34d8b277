import { cva } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native'
import { Icon } from './icon'
import { Text } from './text'
import { mergeClassNames, useThemeColors } from './theme'
import type { ColorToken } from './tokens'

const CONTENT_COLOR_BY_VARIANT = {
  primary: 'primary-foreground',
  secondary: 'foreground',
  outline: 'foreground',
  ghost: 'foreground',
  link: 'primary',
  destructive: 'primary-foreground',
} satisfies Record<string, ColorToken>

const getButtonClassName = cva(
  'max-w-full flex-row items-center justify-center gap-2 rounded-full active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        secondary: 'bg-secondary',
        outline: 'border border-border bg-secondary',
        ghost: '',
        link: '',
        destructive: 'bg-destructive',
      },
      size: { regular: 'min-h-[52px] px-6 py-2', compact: 'min-h-11 px-4 py-1', icon: 'size-11' },
      isDisabled: { true: 'opacity-50' },
    },
  }
)

interface BaseButtonProps extends Omit<PressableProps, 'children'> {
  label: string
  variant?: keyof typeof CONTENT_COLOR_BY_VARIANT
}

interface ButtonProps extends BaseButtonProps {
  icon?: LucideIcon
  size?: 'regular' | 'compact'
  /** Shows a spinner and ignores presses. Unlike `disabled`, it keeps the focus on the button. */
  isBusy?: boolean
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  className,
  onPress,
  ...pressableProps
}: ButtonProps): ReactNode {
  const colorToken = CONTENT_COLOR_BY_VARIANT[variant]
  const color = useThemeColors()[colorToken]
  const isDisabled = pressableProps.disabled
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      className={mergeClassNames(getButtonClassName({ variant, size, isDisabled }), className)}
      onPress={isBusy ? undefined : onPress}
      {...pressableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon icon={icon} color={colorToken} size={18} />}
      <Text
        className={mergeClassNames(
          'shrink text-center font-sans-semibold',
          size === 'compact' && 'text-sm',
          variant === 'link' && 'underline'
        )}
        style={{ color }}>
        {label}
      </Text>
    </Pressable>
  )
}

/** A low-emphasis action for the row under a screen's main button. */
export function TextButton(props: Omit<ButtonProps, 'variant' | 'size' | 'className'>): ReactNode {
  return <Button variant="ghost" size="compact" className="px-2.5" {...props} />
}

/** `label` is the accessible name; only the icon is drawn. */
export function IconButton({
  label,
  icon,
  variant = 'secondary',
  className,
  ...pressableProps
}: BaseButtonProps & { icon: LucideIcon }): ReactNode {
  const baseClassName = getButtonClassName({
    variant,
    size: 'icon',
    isDisabled: pressableProps.disabled,
  })
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClassNames(baseClassName, className)}
      {...pressableProps}>
      <Icon icon={icon} color={CONTENT_COLOR_BY_VARIANT[variant]} />
    </Pressable>
  )
}
