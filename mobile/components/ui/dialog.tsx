import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Button } from './button'
import { Card } from './card'
import { ModalLayer } from './modal-layer'
import { Heading, Text } from './text'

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
  return (
    <ModalLayer label={title} onClose={onClose}>
      <ScrollView contentContainerClassName="grow justify-center px-4 py-16">
        {/* The card takes the initial focus, so that a repeated key press confirms nothing. */}
        <Card role="document" tabIndex={-1} className="gap-2 p-5">
          <Heading level={2}>{title}</Heading>
          <Text className="text-muted-foreground">{description}</Text>
          <View className="mt-3 gap-2">
            {children}
            <Button label={closeLabel} variant="secondary" onPress={onClose} />
          </View>
        </Card>
      </ScrollView>
    </ModalLayer>
  )
}
