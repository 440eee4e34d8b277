import type { ReactNode } from 'react'
import { Modal, ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useThemeScheme } from '@/lib/theme/theme-context'
import { Button } from './button'
import { Card } from './card'
import { Heading, Text } from './text'
import { ThemeScope } from './theme-scope'

interface DialogProps {
  title: string
  description: string
  /** Defaults to "Cancel". */
  closeLabel?: string
  /** The confirming button, and any content above it. */
  children?: ReactNode
  onClose(): void
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({
  title,
  description,
  closeLabel = 'Cancel',
  children,
  onClose,
}: DialogProps): ReactNode {
  // A modal is a separate view hierarchy, so it inherits no color variables.
  const scheme = useThemeScheme()
  const isMotionReduced = useReducedMotion()
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <ThemeScope scheme={scheme} className="flex-1 bg-black/60" onAccessibilityEscape={onClose}>
        <ScrollView contentContainerClassName="grow justify-center px-4 py-16">
          <Card className="gap-2 p-5">
            <Heading level={2}>{title}</Heading>
            <Text className="text-muted-foreground">{description}</Text>
            {/* Reversed, so that the non-destructive button receives the initial focus. */}
            <View className="mt-3 flex-col-reverse gap-2">
              <Button label={closeLabel} variant="secondary" onPress={onClose} />
              <View className="gap-2">{children}</View>
            </View>
          </Card>
        </ScrollView>
      </ThemeScope>
    </Modal>
  )
}
