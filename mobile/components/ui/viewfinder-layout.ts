import {
  getPreviewSize,
  rotateSize,
  type PreviewLayout,
} from '@smidge/core/camera/coordinate-spaces'
import type { PixelSize } from '@smidge/core/geometry/types'

/** Height of the chip bar at the viewfinder's top and of the readout bar at its bottom. */
export const VIEWFINDER_BAR_HEIGHT_PX = 52

/** A chip's far edge, measured from the viewfinder's edge. */
const CHIP_EXTENT_PX = 42

/** Views over the preview are laid out in the upright frame's axes, inside an `UprightLayer`. */
export function getUprightViewfinderSize(layout: PreviewLayout): PixelSize {
  return rotateSize(layout.viewfinderSize, layout)
}

export function getUprightPreviewSize(layout: PreviewLayout): PixelSize {
  return rotateSize(getPreviewSize(layout), layout)
}

/** Distance of each bar from the viewfinder's edge, so that no chip straddles the preview's edge. */
export function getBarInset(layout: PreviewLayout): number {
  const margin = getPreviewTop(layout)
  return margin < CHIP_EXTENT_PX ? margin : 0
}

/** Distance of the preview's top edge from the viewfinder's. */
export function getPreviewTop(layout: PreviewLayout): number {
  return (getUprightViewfinderSize(layout).height - getUprightPreviewSize(layout).height) / 2
}
