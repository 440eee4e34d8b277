import { cva, type VariantProps } from 'class-variance-authority'
import { use, type ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { MaxTextScaleContext, mergeClassNames } from './theme'

/** Headlines grow less than body text, as the system's do, so that their words stay whole. */
const MAX_HEADLINE_SCALE = 1.5

const getTextClassName = cva('min-w-0 text-foreground', {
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
    maxScale: {
      1.25: 'web:[--max-text-scale:1.25]',
      1.5: 'web:[--max-text-scale:1.5]',
      2: 'web:[--max-text-scale:2]',
    },
  },
  defaultVariants: { variant: 'body' },
})

export type TextProps = NativeTextProps & Pick<VariantProps<typeof getTextClassName>, 'variant'>

export function Text({ variant, className, ...textProps }: TextProps): ReactNode {
  const isHeadline = variant === 'display' || variant === 'title' || variant === 'heading'
  const maxScale = use(MaxTextScaleContext) ?? (isHeadline ? MAX_HEADLINE_SCALE : undefined)
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={mergeClassNames(getTextClassName({ variant, maxScale }), className)}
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
