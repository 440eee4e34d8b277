import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { navigateBack } from '@/components/ui/navigation'
import { Screen } from '@/components/ui/screen'

const MAX_PINNED_HEIGHT_FRACTION = 0.45

interface PlansLayoutProps {
  /** Pinned to the bottom. With large text it scrolls instead, so that it cannot hide the plans. */
  footer: ReactNode
  /** The footer starts with a message about the user's last action, which must be on screen. */
  shouldRevealFooter: boolean
  children: ReactNode
}

export function PlansLayout({ footer, shouldRevealFooter, children }: PlansLayoutProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null)
  const [screenHeightPx, setScreenHeightPx] = useState(Infinity)
  const [plansHeightPx, setPlansHeightPx] = useState(0)
  const [footerHeightPx, setFooterHeightPx] = useState(0)
  const isFooterPinned = footerHeightPx <= screenHeightPx * MAX_PINNED_HEIGHT_FRACTION
  const measuredFooter = (
    <View onLayout={(event) => setFooterHeightPx(event.nativeEvent.layout.height)}>{footer}</View>
  )

  function revealFooter(): void {
    if (shouldRevealFooter && !isFooterPinned) {
      scrollRef.current?.scrollTo({ y: plansHeightPx, animated: false })
    }
  }
  useEffect(revealFooter, [shouldRevealFooter, isFooterPinned, plansHeightPx])

  return (
    <Screen>
      <View
        className="flex-1"
        onLayout={(event) => setScreenHeightPx(event.nativeEvent.layout.height)}>
        <IconButton label="Back" icon={X} className="mx-4 my-3" onPress={navigateBack} />
        <ScrollView
          ref={scrollRef}
          contentContainerClassName="gap-3.5 p-4 pt-1"
          onContentSizeChange={revealFooter}>
          <View
            className="gap-3.5"
            onLayout={(event) => setPlansHeightPx(event.nativeEvent.layout.height)}>
            {children}
          </View>
          {!isFooterPinned && measuredFooter}
        </ScrollView>
        {isFooterPinned && (
          <View className="border-t border-border px-4 pb-1 pt-3">{measuredFooter}</View>
        )}
      </View>
    </Screen>
  )
}
