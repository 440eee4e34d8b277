import { cva, type VariantProps } from 'class-variance-authority'
import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { mergeClassNames } from '@/lib/theme/merge-class-names'

const getTextClassName = cva('text-foreground', {
  variants: {
    variant: {
      display: 'font-display text-3xl',
      title: 'font-display text-2xl',
      heading: 'font-display text-xl',
      tip: 'font-sans-medium text-lg',
      body: 'font-sans text-base',
      strong: 'font-sans-medium text-base',
      caption: 'font-sans text-sm text-muted-foreground',
      label: 'font-mono text-xs uppercase tracking-widest text-muted-foreground',
      readout: 'font-mono text-sm',
    },
  },
  defaultVariants: { variant: 'body' },
})

export type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>

export function Text({ variant, className, ...textProps }: TextProps): ReactNode {
  return (
    <NativeText
      className={mergeClassNames(getTextClassName({ variant }), className)}
      {...textProps}
    />
  )
}

/** Each screen has one heading of level 1. */
export function Heading({ level, ...textProps }: TextProps & { level: 1 | 2 }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={level}
      variant={level === 1 ? 'title' : 'heading'}
      {...textProps}
    />
  )
}
