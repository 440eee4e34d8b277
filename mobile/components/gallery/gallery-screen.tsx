import Images from 'lucide-react-native/icons/images'
import { useRef, type ReactNode } from 'react'
import { View } from 'react-native'
import { usePhotoList, useSetting } from '@/components/runtime/store-hooks'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { returnToCamera } from '@/components/ui/navigation'
import { Screen } from '@/components/ui/screen'
import { ScreenHeader } from '@/components/ui/screen-header'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { MaxTextScaleContext } from '@/components/ui/theme'
import { formatPhotoCount } from '@/lib/photos/photo-text'
import { GRID_COLUMN_COUNTS } from '@/lib/settings/settings'
import { LoadFailure, LoadingIndicator } from './list-states'
import { PhotoGrid, type PhotoGridHandle } from './photo-grid'
import { usePhotoActivity } from './photo-hooks'
import { SelectionActions, usePhotoSelection, type PhotoSelection } from './photo-selection'

const COLUMN_OPTIONS = GRID_COLUMN_COUNTS.map((value) => ({
  value,
  text: String(value),
  accessibleName: value === 1 ? '1 column' : `${value} columns`,
}))

export function GalleryScreen(): ReactNode {
  const hasPhotos = usePhotoList().photos.length > 0
  const selection = usePhotoSelection()
  const { selectedIds, setSelectedIds } = selection
  return (
    <Screen>
      <ScreenHeader title="Gallery">
        {hasPhotos && (
          <MaxTextScaleContext value={1.25}>
            <Button
              label={selectedIds ? 'Done' : 'Select'}
              variant="secondary"
              size="compact"
              onPress={() => setSelectedIds(selectedIds ? null : new Set())}
            />
          </MaxTextScaleContext>
        )}
      </ScreenHeader>
      {hasPhotos ? <GalleryPhotos selection={selection} /> : <EmptyGallery />}
    </Screen>
  )
}

function GalleryPhotos({ selection }: { selection: PhotoSelection }): ReactNode {
  const { totalCount } = usePhotoList()
  const savingCount = usePhotoActivity(({ savingIds }) => savingIds.length)
  const [columnCount] = useSetting('gridColumns')
  const gridRef = useRef<PhotoGridHandle>(null)
  const selectedCount = selection.selectedPhotos.length
  const isAllSelected = selectedCount === totalCount
  return (
    <>
      <View className="min-h-16 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 pb-3 pt-1">
        <Text variant="caption" aria-live="polite">
          {selection.selectedIds
            ? `${selectedCount.toLocaleString()} selected`
            : formatPhotoCount(totalCount) +
              (savingCount > 0 ? ` · ${savingCount} still saving` : '')}
        </Text>
        {selection.selectedIds ? (
          <Button
            label={isAllSelected ? 'Select none' : 'Select all'}
            variant="link"
            size="compact"
            className="-mr-2 px-2"
            onPress={
              isAllSelected ? () => selection.setSelectedIds(new Set()) : selection.selectAllPhotos
            }
          />
        ) : (
          <SegmentedControl
            label="Columns"
            options={COLUMN_OPTIONS}
            value={columnCount}
            onChange={(nextColumnCount) => gridRef.current?.changeColumnCount(nextColumnCount)}
          />
        )}
      </View>
      <PhotoGrid ref={gridRef} selection={selection} />
      {selection.selectedIds && <SelectionActions {...selection} />}
    </>
  )
}

function EmptyGallery(): ReactNode {
  const { status, totalCount } = usePhotoList()
  const isSaving = usePhotoActivity(({ savingIds }) => savingIds.length > 0)
  if (status === 'failed') return <LoadFailure />
  if (status === 'loading' || totalCount > 0 || isSaving) return <LoadingIndicator />
  return (
    <EmptyState
      icon={Images}
      title="No photos yet"
      description="The photos you take with Smidge will show up here.">
      <Button label="Open Camera" onPress={returnToCamera} />
    </EmptyState>
  )
}
