import type { PreviewLayout } from '@smidge/core/camera/coordinate-spaces'
import { getDockInset, type BannerDock } from '@/components/coaching/markers/marker-layout'
import { getBarInset, getUprightViewfinderSize } from '@/components/ui/viewfinder-layout'

/**
 * How far below `slot` the caption must be to clear the banner and the toast; null if they leave
 * no room. `slot.y` is measured from the top of the chip bar.
 */
export function getCaptionOffset(
  slot: { y: number; height: number },
  banner: { dock: BannerDock; height: number },
  toastHeight: number,
  layout: PreviewLayout
): number | null {
  const dockInset = getDockInset(layout)
  const slotTop = getBarInset(layout) + slot.y
  const isBannerAbove = banner.dock === 'top'
  const occupiedHeight = Math.max(toastHeight, isBannerAbove ? banner.height : 0)
  const top = occupiedHeight > 0 ? Math.max(slotTop, dockInset + occupiedHeight) : slotTop
  const maxBottom =
    getUprightViewfinderSize(layout).height - dockInset - (isBannerAbove ? 0 : banner.height)
  return top + slot.height <= maxBottom ? top - slotTop : null
}
