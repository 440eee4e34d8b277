import X from 'lucide-react-native/icons/x'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { navigateBack } from '@/components/ui/navigation'
import { Screen, ScreenBody } from '@/components/ui/screen'

const MAX_PINNED_HEIGHT_FRACTION = 0.45

interface PlansLayoutProps {
  /** Pinned to the bottom. With large text it scrolls instead, so that it cannot hide the plans. */
  footer: ReactNode
  children: ReactNode
}

export function PlansLayout({ footer, children }: PlansLayoutProps): ReactNode {
  const [screenHeightPx, setScreenHeightPx] = useState(Infinity)
  const [footerHeightPx, setFooterHeightPx] = useState(0)
  const isFooterPinned = footerHeightPx <= screenHeightPx * MAX_PINNED_HEIGHT_FRACTION
  const measuredFooter = (
    <View onLayout={(event) => setFooterHeightPx(event.nativeEvent.layout.height)}>{footer}</View>
  )

  return (
    <Screen>
      <View
        className="flex-1"
        onLayout={(event) => setScreenHeightPx(event.nativeEvent.layout.height)}>
        <IconButton label="Back" icon={X} className="mx-4 my-3" onPress={navigateBack} />
        <ScreenBody className="gap-3.5">
          {children}
          {!isFooterPinned && measuredFooter}
        </ScreenBody>
        {isFooterPinned && (
          <View className="border-t border-border px-4 pb-1 pt-3">{measuredFooter}</View>
        )}
      </View>
    </Screen>
  )
}
