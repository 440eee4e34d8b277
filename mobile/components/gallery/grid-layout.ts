import { clampNumber } from '@smidge/core/math'
import type { Photo } from '@/lib/photos/photo'

/** In layout points from the top of the list's content. */
export interface GridRow {
  photos: Photo[]
  top: number
  height: number
}

/** Keeps a photo at one position on screen when the layout or the scroll offset changes. */
export interface GridAnchor {
  photoId: string
  /** The distance of the photo's center from the top of the viewport. */
  viewportY: number
}

interface GridMetrics {
  columnCount: number
  width: number
  headerHeight: number
}

/** Rows are computed and not measured, so the offset of any photo is exact at any scroll depth. */
export function createGridRows(
  photos: Photo[],
  { columnCount, width, headerHeight }: GridMetrics
): GridRow[] {
  const rows: GridRow[] = []
  let top = headerHeight
  for (let index = 0; index < photos.length; index += columnCount) {
    const photo = photos[index]
    // A single column shows each photo uncropped, if its size is known.
    const isUncropped = columnCount === 1 && photo.width > 0 && photo.height > 0
    const height = Math.round(width * (isUncropped ? photo.height / photo.width : 1 / columnCount))
    rows.push({ photos: photos.slice(index, index + columnCount), top, height })
    top += height
  }
  return rows
}

/** Returns the index of the row that contains `contentY`, or of the nearest one. */
export function findRowIndex(rows: GridRow[], contentY: number): number {
  return Math.max(
    0,
    rows.findLastIndex(({ top }) => top <= contentY)
  )
}

export function findPhotoRow(rows: GridRow[], photoId: string): GridRow | undefined {
  return rows.find(({ photos }) => photos.some(({ id }) => id === photoId))
}

/** Anchors the photo that is in `columnIndex` at `viewportY`. */
export function createAnchor(
  rows: GridRow[],
  scrollOffset: number,
  { columnIndex, viewportY }: { columnIndex: number; viewportY: number }
): GridAnchor {
  const { photos, top, height } = rows[findRowIndex(rows, scrollOffset + viewportY)]
  const photoId = photos[clampNumber(columnIndex, 0, photos.length - 1)].id
  return { photoId, viewportY: top + height / 2 - scrollOffset }
}

/** The scroll offset nearest to `anchor` at which its photo is wholly in the viewport. */
export function getAnchorOffset(
  rows: GridRow[],
  { photoId, viewportY }: GridAnchor,
  viewportHeight: number
): number {
  const { top, height } = findPhotoRow(rows, photoId) ?? { top: 0, height: 0 }
  const lastRow = rows[rows.length - 1]
  const viewportTop = Math.max(0, Math.min(viewportY - height / 2, viewportHeight - height))
  return Math.max(0, Math.min(top - viewportTop, lastRow.top + lastRow.height - viewportHeight))
}
