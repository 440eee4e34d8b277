import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Heading, Text } from '@/components/ui/text'

interface FormIntroProps {
  icon: LucideIcon
  title: string
  children: ReactNode
}

export function FormIntro({ icon, title, children }: FormIntroProps): ReactNode {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Icon icon={icon} size={24} color="primary" />
        <Heading level={2} className="flex-1">
          {title}
        </Heading>
      </View>
      <Text className="text-muted-foreground">{children}</Text>
    </Card>
  )
}
