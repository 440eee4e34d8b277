import type { BannerView } from '@smidge/core/coaching/machine/banner-view'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { AnimatedView } from '@/components/ui/animated-view'
import { Button, IconButton } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useCoachState } from '@/lib/coaching/use-coach-state'
import { useRuntime } from '@/lib/runtime/runtime-context'
import { useThemeColors } from '@/lib/theme/theme-context'
import { getBannerAppearance, type BannerAppearance } from './banner-appearance'
import { FADE_IN } from './transitions'

const LABEL_LINE_HEIGHT = 16

interface BannerCardProps {
  view: BannerView
  /** Puts the tip below the icon, the label and the button instead of between them. */
  isStacked: boolean
  /** Reports the rendered text size as a multiple of the default. */
  onTextScaleChange(textScale: number): void
}

export function BannerCard({ view, isStacked, onTextScaleChange }: BannerCardProps): ReactNode {
  const noticeId = useCoachState((state) => state.notice?.id ?? null)
  const appearance = getBannerAppearance(view, noticeId)
  const label = (
    <Text
      variant="label"
      numberOfLines={1}
      className={isStacked ? 'flex-1 tracking-normal' : undefined}
      style={{ color: useThemeColors()[appearance.labelColor] }}
      onLayout={({ nativeEvent }) =>
        onTextScaleChange(nativeEvent.layout.height / LABEL_LINE_HEIGHT)
      }>
      {view.label}
    </Text>
  )
  const tip = <Text variant="tip">{view.text}</Text>

  return (
    <ScrollView className="shrink grow-0 rounded-xl bg-card" alwaysBounceVertical={false}>
      {isStacked ? (
        <View className="px-3 pb-3 pt-1.5">
          <View className="-mr-1.5 min-h-11 flex-row items-center gap-2">
            <IconTile appearance={appearance} size={28} />
            {label}
            <BannerAction view={view} />
          </View>
          {tip}
        </View>
      ) : (
        <View className="min-h-20 flex-row items-center gap-3 px-3 py-2">
          <IconTile appearance={appearance} size={42} />
          <View className="flex-1 gap-0.5">
            {label}
            {tip}
          </View>
          <BannerAction view={view} />
        </View>
      )}
      {view.warningText && (
        <View className="flex-row items-center gap-2 border-t border-border px-3 py-2">
          <Icon icon={WifiOff} color="muted-foreground" size={14} />
          <Text variant="caption" className="flex-1 text-xs">
            {view.warningText}
          </Text>
        </View>
      )}
    </ScrollView>
  )
}

function IconTile({ appearance, size }: { appearance: BannerAppearance; size: number }): ReactNode {
  const { icon, iconColor, tileColor } = appearance
  const backgroundColor = useThemeColors()[tileColor]
  return (
    <AnimatedView key={tileColor} entering={FADE_IN}>
      <View
        className="items-center justify-center"
        style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor }}>
        <Icon icon={icon} color={iconColor} size={6 + size * 0.38} strokeWidth={2} />
      </View>
    </AnimatedView>
  )
}

function BannerAction({ view }: { view: BannerView }): ReactNode {
  const { coachRunner } = useRuntime()
  if (view.isDismissible) {
    return (
      <IconButton label="Dismiss" icon={X} variant="ghost" onPress={coachRunner.dismissBanner} />
    )
  }
  if (!view.correction) return null
  return (
    <Button label="Fix it" variant="outline" size="compact" onPress={coachRunner.applyCorrection} />
  )
}
