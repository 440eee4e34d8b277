import { selectSceneType } from '@smidge/core/coaching/machine/selectors'
import { replaceEqualDeep } from '@tanstack/react-query'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import type { PlanStore } from '@/lib/billing/plan-store'
import type { CoachRunner } from '@/lib/coaching/coach-runner'
import type { FilterId } from '@/lib/filter-catalog/filter'
import type { CameraRenderer } from '@/lib/rendering/camera-renderer'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/storage/persisted-store'
import { listStripItems, type StripItem } from './strip-items'

const choiceSchema = z.object({ filterId: z.string().nullable().catch(null) })

export interface FilterState {
  /** Always usable on the current tier. */
  selectedFilterId: FilterId
  stripItems: StripItem[]
}

export interface FilterController {
  store: StoreApi<FilterState>
  /** Ignores a locked or unknown `filterId`. */
  selectFilter(filterId: FilterId): void
  /** Skips locked filters and wraps at the end of the strip. Returns the new selection. */
  selectNextFilter(): FilterId
  selectPreviousFilter(): FilterId
  /** While the order is frozen, a scene change is deferred. */
  setOrderFrozen(isFrozen: boolean): void
}

interface FilterControllerDependencies {
  storage: KeyValueStorage
  planStore: PlanStore
  coachRunner: Pick<CoachRunner, 'store'>
  cameraRenderer: Pick<CameraRenderer, 'setPreviewFilter'>
}

export async function loadFilterController({
  storage,
  planStore,
  coachRunner,
  cameraRenderer,
}: FilterControllerDependencies): Promise<FilterController> {
  // A locked choice stays stored, so a tier that is briefly free during a restore loses nothing.
  const choiceStore = await loadPersistedStore(storage, 'filter', choiceSchema)
  let sceneType = selectSceneType(coachRunner.store.getState())
  let isOrderFrozen = false
  const store = createStore(computeState)

  function computeState(): FilterState {
    const stripItems = listStripItems(planStore.getState().tier, sceneType)
    const { filterId } = choiceStore.getState()
    const isUsable = listUsableFilterIds(stripItems).includes(filterId)
    return { selectedFilterId: isUsable ? filterId : null, stripItems }
  }

  function updateState(): void {
    store.setState((state) => replaceEqualDeep(state, computeState()))
  }

  function updateSceneType(): void {
    const nextSceneType = selectSceneType(coachRunner.store.getState())
    if (isOrderFrozen || nextSceneType === sceneType) return
    sceneType = nextSceneType
    updateState()
  }

  function stepSelection(direction: 1 | -1): FilterId {
    const { stripItems, selectedFilterId } = store.getState()
    const filterIds = listUsableFilterIds(stripItems)
    const index = filterIds.indexOf(selectedFilterId) + direction
    const filterId = filterIds[(index + filterIds.length) % filterIds.length]
    choiceStore.setState({ filterId })
    return filterId
  }

  cameraRenderer.setPreviewFilter(store.getState().selectedFilterId)
  store.subscribe((state) => cameraRenderer.setPreviewFilter(state.selectedFilterId))
  choiceStore.subscribe(updateState)
  planStore.subscribe(updateState)
  coachRunner.store.subscribe(updateSceneType)

  return {
    store,
    selectFilter(filterId) {
      const isUsable = listUsableFilterIds(store.getState().stripItems).includes(filterId)
      if (isUsable) choiceStore.setState({ filterId })
    },
    selectNextFilter: () => stepSelection(1),
    selectPreviousFilter: () => stepSelection(-1),
    setOrderFrozen(isFrozen) {
      isOrderFrozen = isFrozen
      updateSceneType()
    },
  }
}

function listUsableFilterIds(stripItems: StripItem[]): FilterId[] {
  return stripItems.filter((item) => !item.isLocked).map((item) => item.filterId)
}
