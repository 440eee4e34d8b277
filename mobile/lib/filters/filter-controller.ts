import { selectSceneType, selectSessionStatus } from '@smidge/core/coaching/machine/selectors'
import type { SceneType } from '@smidge/core/coaching/scene-analysis'
import { FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import { replaceEqualDeep } from '@tanstack/react-query'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import type { PlanStore } from '@/lib/billing/plan-store'
import type { CoachRunner } from '@/lib/coaching/coach-runner'
import { findFilter } from '@/lib/filter-catalog/catalog'
import { FILTER_FAMILIES, type FilterFamily, type FilterId } from '@/lib/filter-catalog/filter'
import type { CameraRenderer } from '@/lib/rendering/camera-renderer'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/storage/persisted-store'
import {
  measureTraitScores,
  suggestFilter,
  TRAIT_SAMPLE_SIZE,
  type SuggestionInput,
} from './filter-suggestion'
import {
  listStripItems,
  listUsableFilterIds,
  type StripContext,
  type StripItem,
} from './strip-items'

/** How often a session measures the picture of one scene type, until the suggestion is selected. */
export const SUGGESTION_INTERVAL_MS = 3000

const selectionSchema = z.object({ filterId: z.string().nullable().catch(null) })

export interface FilterState {
  /** Always one of `usableFilterIds`. */
  selectedFilterId: FilterId
  /** The scene that the suggestion and the order are for. */
  sceneType?: SceneType
  /** The family whose filters `stripItems` lists. */
  openFamily: FilterFamily
  stripItems: StripItem[]
  /** Of all families, in the order of `selectNextFilter`. */
  usableFilterIds: FilterId[]
}

export interface FilterController {
  store: StoreApi<FilterState>
  /** Leaves the selection unchanged. */
  setOpenFamily(family: FilterFamily): void
  /** Ignores a locked or unknown `filterId`. */
  selectFilter(filterId: FilterId): void
  /** Skips locked filters, continues in the next family and wraps. Returns the new selection. */
  selectNextFilter(): FilterId
  selectPreviousFilter(): FilterId
  /** Selects the locked `filterId` as soon as a plan unlocks it. Null cancels that. */
  setPendingFilter(filterId: FilterId): void
  /** While the order is frozen, a new suggestion is deferred. */
  setOrderFrozen(isFrozen: boolean): void
}

interface FilterControllerDependencies {
  storage: KeyValueStorage
  planStore: PlanStore
  coachRunner: Pick<CoachRunner, 'store'>
  cameraRenderer: Pick<CameraRenderer, 'setPreviewFilter' | 'sampleFrame'>
}

export async function loadFilterController({
  storage,
  planStore,
  coachRunner,
  cameraRenderer,
}: FilterControllerDependencies): Promise<FilterController> {
  // A locked selection stays stored, so a tier that is briefly free during a restore loses nothing.
  const selectionStore = await loadPersistedStore(storage, 'filter', selectionSchema)
  let context: StripContext = { tier: planStore.getState().tier }
  let suggestionInput: SuggestionInput | undefined
  let measuredAtMs = -Infinity
  let pendingFilterId: FilterId = null
  let isOrderFrozen = false
  let openFamily = findFilter(selectionStore.getState().filterId)?.family ?? FILTER_FAMILIES[0]
  // The family that follows Original. A step leaves it unchanged, so the opposite step undoes it.
  let firstFamily = openFamily
  const store = createStore(computeState)

  function computeState(): FilterState {
    const usableFilterIds = listUsableFilterIds(context, firstFamily)
    const { filterId } = selectionStore.getState()
    return {
      selectedFilterId: usableFilterIds.includes(filterId) ? filterId : null,
      sceneType: context.sceneType,
      openFamily,
      stripItems: listStripItems(context, openFamily),
      usableFilterIds,
    }
  }

  function updateState(): void {
    store.setState((state) => replaceEqualDeep(state, computeState()))
  }

  /** Undefined for Original and the suggestion, which the strip of every family lists. */
  function findStripFamily(filterId: FilterId): FilterFamily | undefined {
    return filterId === context.suggestedFilterId ? undefined : findFilter(filterId)?.family
  }

  function setOpenFamily(family: FilterFamily): void {
    openFamily = firstFamily = family
    updateState()
  }

  function selectFilter(filterId: FilterId): void {
    if (!store.getState().usableFilterIds.includes(filterId)) return
    pendingFilterId = null
    selectionStore.setState({ filterId })
    setOpenFamily(findStripFamily(filterId) ?? openFamily)
  }

  function stepSelection(direction: 1 | -1): FilterId {
    const { usableFilterIds, selectedFilterId } = store.getState()
    const index = usableFilterIds.indexOf(selectedFilterId) + direction
    const filterId = usableFilterIds[(index + usableFilterIds.length) % usableFilterIds.length]
    selectionStore.setState({ filterId })
    openFamily = findStripFamily(filterId) ?? firstFamily
    updateState()
    return filterId
  }

  function updateContext(): void {
    const { tier } = planStore.getState()
    const { selectedFilterId } = store.getState()
    const previousFilterId = context.suggestedFilterId
    const suggestedFilter =
      suggestionInput && suggestFilter(suggestionInput, tier, previousFilterId)
    context = {
      tier,
      sceneType: suggestionInput?.sceneType,
      suggestedFilterId: suggestedFilter?.id,
    }
    // A selected suggestion that is replaced stays visible, in its own family.
    if (selectedFilterId === previousFilterId) {
      openFamily = findStripFamily(selectedFilterId) ?? openFamily
    }
    updateState()
    if (pendingFilterId) selectFilter(pendingFilterId)
  }

  function updateSuggestion(): void {
    const coachState = coachRunner.store.getState()
    const sceneType = selectSceneType(coachState) ?? undefined
    const isMeasurementDue =
      store.getState().selectedFilterId !== context.suggestedFilterId &&
      selectSessionStatus(coachState) === 'active' &&
      coachState.timeMs - measuredAtMs >= SUGGESTION_INTERVAL_MS
    if (isOrderFrozen || (sceneType === context.sceneType && !isMeasurementDue)) return

    if (sceneType) {
      const image = cameraRenderer.sampleFrame()?.readRegion(FULL_FRAME_RECT, TRAIT_SAMPLE_SIZE)
      if (!image) return
      suggestionInput = { sceneType, traitScores: measureTraitScores(image) }
    } else {
      suggestionInput = undefined
    }
    measuredAtMs = coachState.timeMs
    updateContext()
  }

  cameraRenderer.setPreviewFilter(store.getState().selectedFilterId)
  store.subscribe((state) => cameraRenderer.setPreviewFilter(state.selectedFilterId))
  planStore.subscribe(updateContext)
  coachRunner.store.subscribe(updateSuggestion)

  return {
    store,
    setOpenFamily,
    selectFilter,
    selectNextFilter: () => stepSelection(1),
    selectPreviousFilter: () => stepSelection(-1),
    setPendingFilter(filterId) {
      pendingFilterId = filterId
    },
    setOrderFrozen(isFrozen) {
      isOrderFrozen = isFrozen
      updateSuggestion()
    },
  }
}
