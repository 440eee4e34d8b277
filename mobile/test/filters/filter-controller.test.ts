import { INITIAL_COACH_STATE, type CoachState } from '@smidge/core/coaching/machine/coach-state'
import type { SceneType } from '@smidge/core/coaching/scene-analysis'
import type { Tier } from '@smidge/core/entitlement/entitlement'
import { afterEach, describe, expect, it, vi } from 'vitest'
import { createStore } from 'zustand'
import {
  createInteractionTracker,
  INTERACTION_END_DELAY_MS,
} from '@/components/filters/interaction-tracker'
import { loadFilterController } from '@/lib/filters/filter-controller'
import { createMemoryStorage } from '../support/memory-storage'

afterEach(() => vi.useRealTimers())

describe('FilterController', () => {
  it('starts on Original and restores the selection to the preview after a restart', async () => {
    const { controller, storage, getSelection, setPreviewFilter } = await createFixture()
    expect(getSelection()).toBeNull()
    controller.selectFilter('graphite')
    expect(setPreviewFilter).toHaveBeenLastCalledWith('graphite')

    const restartedFixture = await createFixture('free', storage)
    expect(restartedFixture.getSelection()).toBe('graphite')
    expect(restartedFixture.setPreviewFilter).toHaveBeenLastCalledWith('graphite')
  })

  it.each(['unknown', 42])('reads the stored filterId %s as Original', async (filterId) => {
    const storage = createMemoryStorage()
    await storage.setItem('smidge.filter', JSON.stringify({ state: { filterId }, version: 0 }))
    expect((await createFixture('free', storage)).getSelection()).toBeNull()
  })

  it.each(['harbor', 'unknown'])('ignores selectFilter(%s) on the free tier', async (filterId) => {
    const { controller, getSelection } = await createFixture()
    controller.selectFilter('linen')
    controller.selectFilter(filterId)
    expect(getSelection()).toBe('linen')
  })

  it('steps through the usable filters in strip order and wraps at both ends', async () => {
    const { controller, setSceneType } = await createFixture()
    setSceneType('pet')
    const filterIds = controller.store.getState().stripItems.map((item) => item.filterId)

    const visitedIds = Array.from({ length: 21 }, controller.selectNextFilter)
    expect(visitedIds).toEqual([...filterIds.slice(2, 21), 'biscuit', null])
    expect(controller.selectPreviousFilter()).toBe('biscuit')
    expect(controller.selectPreviousFilter()).toBe(filterIds[20])
  })

  it('falls back to Original while the selected filter is locked', async () => {
    const { controller, planStore, getSelection, setPreviewFilter } = await createFixture('premium')
    controller.selectFilter('harbor')
    controller.setOrderFrozen(true)

    planStore.setState({ tier: 'free' })
    expect(getSelection()).toBeNull()
    expect(setPreviewFilter).toHaveBeenLastCalledWith(null)

    planStore.setState({ tier: 'elite' })
    expect(getSelection()).toBe('harbor')
  })

  it('suggests a filter without selecting it', async () => {
    const { setSceneType, getSelection, getFirstFilterId } = await createFixture()
    setSceneType('pet')
    expect(getFirstFilterId()).toBe('biscuit')
    expect(getSelection()).toBeNull()
  })

  it('defers a new order until a touch, its drag and its fling have ended', async () => {
    const { controller, setSceneType, getFirstFilterId } = await createFixture()
    vi.useFakeTimers()
    const tracker = createInteractionTracker(controller.setOrderFrozen)

    tracker.startContact('touch')
    setSceneType('pet')
    tracker.startContact('drag')
    tracker.endContact('touch')
    vi.advanceTimersByTime(10 * INTERACTION_END_DELAY_MS)
    tracker.endContact('drag')
    vi.advanceTimersByTime(INTERACTION_END_DELAY_MS - 1)
    tracker.reportScroll()
    vi.advanceTimersByTime(INTERACTION_END_DELAY_MS - 1)
    expect(getFirstFilterId()).toBeNull()

    vi.advanceTimersByTime(1)
    expect(getFirstFilterId()).toBe('biscuit')
  })
})

async function createFixture(tier: Tier = 'free', storage = createMemoryStorage()) {
  const planStore = createStore(() => ({ tier }))
  const coachStore = createStore(() => INITIAL_COACH_STATE)
  const setPreviewFilter = vi.fn()
  const controller = await loadFilterController({
    storage,
    planStore,
    coachRunner: { store: coachStore },
    cameraRenderer: { setPreviewFilter },
  })
  return {
    controller,
    storage,
    planStore,
    setPreviewFilter,
    getSelection: () => controller.store.getState().selectedFilterId,
    getFirstFilterId: () => controller.store.getState().stripItems[0].filterId,
    setSceneType: (sceneType: SceneType) =>
      coachStore.setState({ scene: { typeFilter: { sceneType } } } as CoachState),
  }
}
