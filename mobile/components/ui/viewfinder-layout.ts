import { getPreviewSize, type PreviewLayout } from '@smidge/core/camera/coordinate-spaces'

/** Height of the chip bar at the viewfinder's top and of the readout bar at its bottom. */
export const VIEWFINDER_BAR_HEIGHT = 52

/** A chip's far edge, measured from the viewfinder's edge. */
const CHIP_EXTENT = 42

/** Distance of each bar from the viewfinder's edge, so that no chip straddles the preview's edge. */
export function getBarInset(layout: PreviewLayout): number {
  const margin = getPreviewTop(layout)
  return margin < CHIP_EXTENT ? margin : 0
}

/** Distance of the preview's top edge from the viewfinder's. */
export function getPreviewTop(layout: PreviewLayout): number {
  return (layout.viewfinderSize.height - getPreviewSize(layout).height) / 2
}
