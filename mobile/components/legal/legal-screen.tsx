import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import Mail from 'lucide-react-native/icons/mail'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Screen, ScreenBody } from '@/components/ui/screen'
import { ScreenHeader } from '@/components/ui/screen-header'
import { Heading, Text } from '@/components/ui/text'

export interface LegalDocument {
  title: string
  headline: string
  summaryPoints: string[]
  sections: { heading: string; paragraphs: string[] }[]
}

export function LegalScreen({
  title,
  headline,
  summaryPoints,
  sections,
}: LegalDocument): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody className="gap-6">
        <Card className="gap-2.5">
          <Heading level={2}>{headline}</Heading>
          {summaryPoints.map((point) => (
            <View key={point} className="flex-row items-center gap-3">
              <Icon icon={Check} size={18} color="success" />
              <Text className="flex-1">{point}</Text>
            </View>
          ))}
        </Card>
        {sections.map(({ heading, paragraphs }) => (
          <View key={heading} className="gap-2 px-1">
            <Heading level={2}>{heading}</Heading>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable className="text-muted-foreground">
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
        <Button
          label="Ask us a question"
          icon={Mail}
          variant="outline"
          onPress={() => router.navigate('/support')}
        />
      </ScreenBody>
    </Screen>
  )
}
