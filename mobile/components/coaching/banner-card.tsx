import type { BannerView } from '@smidge/core/coaching/output/banner-view'
import type { LucideIcon } from 'lucide-react-native'
import SunDim from 'lucide-react-native/icons/sun-dim'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { ScrollView, View, type LayoutRectangle } from 'react-native'
import { useIsScreenReaderEnabled } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore, useCoachState } from '@/components/runtime/store-hooks'
import { AnimatedView, FADE_IN } from '@/components/ui/animation'
import { Button, IconButton } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { createLayoutHandler } from '@/components/ui/layout-handler'
import { Text } from '@/components/ui/text'
import { mergeClassNames, useThemeColors } from '@/components/ui/theme'
import { getUprightViewfinderSize } from '@/components/ui/viewfinder-layout'
import { getBannerAppearance, type BannerAppearance } from './banner-appearance'
import { useBannerMetrics } from './use-banner-dock'

const LABEL_LINE_HEIGHT_PX = 16
/** Viewfinder widths, at 100% text, below which the icon and the button move above the tip. */
const MIN_INLINE_ICON_WIDTH_PX = 350
const MIN_INLINE_ACTION_WIDTH_PX = 270
/** From this width, as on a sideways phone, most tips fit one line, so no second is reserved. */
const MIN_SINGLE_LINE_WIDTH_PX = 480

export function BannerCard({ view }: { view: BannerView }): ReactNode {
  const textScale = useBannerMetrics((metrics) => metrics.textScale)
  const noticeId = useCoachState((state) => state.notice?.id ?? null)
  const scaledWidth = useCameraStore(getUprightViewfinderSize).width / textScale
  const colors = useThemeColors()
  const appearance = getBannerAppearance(view, noticeId)
  const isIconInline = scaledWidth >= MIN_INLINE_ICON_WIDTH_PX
  const isActionInline = scaledWidth >= MIN_INLINE_ACTION_WIDTH_PX

  return (
    <ScrollView
      className="shrink grow-0 rounded-xl border border-border bg-card"
      alwaysBounceVertical={false}>
      <View
        className={mergeClassNames(
          'flex-row items-center gap-2 px-3 py-2',
          isIconInline && 'gap-3',
          isIconInline && scaledWidth < MIN_SINGLE_LINE_WIDTH_PX && 'min-h-20'
        )}>
        {isIconInline && <IconTile appearance={appearance} size={42} />}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            {!isIconInline && <IconTile appearance={appearance} size={18} />}
            <Text
              variant="label"
              numberOfLines={1}
              className={mergeClassNames('flex-1', !isActionInline && 'tracking-normal')}
              style={{ color: colors[appearance.labelColor] }}
              onLayout={createLayoutHandler(recordTextScale)}>
              {view.label}
            </Text>
            {!isActionInline && <BannerAction view={view} />}
          </View>
          <Text variant="tip">{view.text}</Text>
        </View>
        {isActionInline && <BannerAction view={view} />}
      </View>
      {view.noteText && <BannerFootnote icon={SunDim} text={view.noteText} />}
      {view.warningText && <BannerFootnote icon={WifiOff} text={view.warningText} />}
    </ScrollView>
  )
}

/** `fontScale` reports neither a browser's text size nor Android's non-linear scaling. */
function recordTextScale({ height }: LayoutRectangle): void {
  useBannerMetrics.setState({ textScale: height / LABEL_LINE_HEIGHT_PX })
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

function BannerFootnote({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 border-t border-border px-3 py-2">
      <Icon icon={icon} color="muted-foreground" size={14} />
      <Text variant="caption" className="flex-1 text-xs">
        {text}
      </Text>
    </View>
  )
}

function BannerAction({ view }: { view: BannerView }): ReactNode {
  const { coachRunner } = useRuntime()
  const isScreenReaderEnabled = useIsScreenReaderEnabled()
  if (view.isDismissible) {
    return (
      <IconButton label="Dismiss" icon={X} variant="ghost" onPress={coachRunner.dismissBanner} />
    )
  }
  if (!view.correction && !isScreenReaderEnabled) return null
  // One button serves the whole session, because removing it would reset a screen reader's focus.
  const action = view.correction
    ? { label: 'Fix it', onPress: coachRunner.applyCorrection }
    : { label: 'Recheck', onPress: coachRunner.requestTip }
  return <Button variant="outline" size="compact" {...action} />
}
