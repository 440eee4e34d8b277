import type { Tier } from '@smidge/core/entitlement/entitlement'
import { afterEach, describe, expect, it, vi } from 'vitest'
import { createStore } from 'zustand'
import {
  createInteractionTracker,
  INTERACTION_END_DELAY_MS,
} from '@/components/filters/interaction-tracker'
import { loadFilterController, SUGGESTION_INTERVAL_MS } from '@/lib/filters/filter-controller'
import { createMemoryStorage } from '../support/memory-storage'

vi.mock('@smidge/core/coaching/machine/selectors', () => ({
  selectSceneType: (state) => state.sceneType,
  selectSessionStatus: (state) => state.status,
}))

afterEach(() => vi.useRealTimers())

describe('FilterController', () => {
  it('starts on Original and restores the selection to the preview after a restart', async () => {
    const { controller, storage, getSelection, setPreviewFilter } = await createFixture()
    expect(getSelection()).toBeNull()
    controller.selectFilter('graphite')
    expect(setPreviewFilter).toHaveBeenLastCalledWith('graphite')

    const restartedFixture = await createFixture('free', storage)
    expect(restartedFixture.getSelection()).toBe('graphite')
    expect(restartedFixture.listStripIds()).toContain('graphite')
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

  it('steps right through the open family, then through the others, and wraps', async () => {
    const { controller, setCoachState, listStripIds } = await createFixture()
    setCoachState({ sceneType: 'night' })
    controller.setOpenFamily('faded')
    expect(listStripIds().slice(0, 4)).toEqual(['lantern', null, 'driftwood', 'denim'])

    const visitedIds = Array.from({ length: 21 }, () => {
      const filterId = controller.selectNextFilter()
      expect(listStripIds()).toContain(filterId)
      return filterId
    })
    expect(visitedIds.slice(0, 4)).toEqual(['driftwood', 'denim', 'neon', 'graphite'])
    expect(visitedIds.slice(-2)).toEqual(['lantern', null])
    expect(new Set(visitedIds).size).toBe(21)
    expect(Array.from({ length: 20 }, controller.selectPreviousFilter)).toEqual(
      visitedIds.slice(0, 20).reverse()
    )
  })

  it('keeps the selection when another family opens, and steps from the selection', async () => {
    const { controller, getSelection } = await createFixture()
    controller.selectFilter('meadow')
    controller.setOpenFamily('night')
    expect(getSelection()).toBe('meadow')
    expect(controller.selectNextFilter()).toBe('alpine')
    expect(controller.store.getState().openFamily).toBe('slide')
  })

  it('selects the pending filter once, when a plan unlocks it', async () => {
    const { controller, planStore, getSelection } = await createFixture()
    controller.selectFilter('linen')
    controller.setPendingFilter('harbor')
    planStore.setState({ tier: 'free' })
    expect(getSelection()).toBe('linen')
    planStore.setState({ tier: 'premium' })
    expect(getSelection()).toBe('harbor')

    const nextFilterId = controller.selectNextFilter()
    planStore.setState({ tier: 'elite' })
    expect(getSelection()).toBe(nextFilterId)
  })

  it('selects nothing at a later purchase after the pending filter is canceled', async () => {
    const { controller, planStore, getSelection } = await createFixture()
    controller.setPendingFilter('harbor')
    controller.setPendingFilter(null)
    planStore.setState({ tier: 'premium' })
    expect(getSelection()).toBeNull()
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
    const { setCoachState, getSelection, getFirstFilterId } = await createFixture()
    setCoachState({ sceneType: 'night' })
    expect(getFirstFilterId()).toBe('lantern')
    expect(getSelection()).toBeNull()
  })

  it('measures the picture again after SUGGESTION_INTERVAL_MS, in a session only', async () => {
    const { camera, setCoachState, getFirstFilterId } = await createFixture()
    setCoachState({ sceneType: 'night' })
    camera.color = [10, 40, 90]
    setCoachState({ timeMs: SUGGESTION_INTERVAL_MS - 1 })
    setCoachState({ timeMs: SUGGESTION_INTERVAL_MS, status: 'idle' })
    expect(getFirstFilterId()).toBe('lantern')

    setCoachState({ status: 'active' })
    expect(getFirstFilterId()).toBe('neon')
  })

  it('keeps a selected suggestion until sceneType changes, and then opens its family', async () => {
    const { controller, camera, setCoachState, listStripIds } = await createFixture()
    setCoachState({ sceneType: 'night' })
    controller.selectFilter('lantern')
    camera.color = [10, 40, 90]
    setCoachState({ timeMs: SUGGESTION_INTERVAL_MS })
    expect(listStripIds()[0]).toBe('lantern')

    setCoachState({ sceneType: 'landscape' })
    expect(listStripIds().slice(0, 3)).toEqual(['lagoon', null, 'lantern'])
    expect(controller.store.getState().selectedFilterId).toBe('lantern')
  })

  it('defers a new order until a touch, its drag and its fling have ended', async () => {
    const { controller, setCoachState, getFirstFilterId } = await createFixture()
    vi.useFakeTimers()
    const tracker = createInteractionTracker(controller.setOrderFrozen)

    tracker.startContact('touch')
    setCoachState({ sceneType: 'night' })
    tracker.startContact('drag')
    tracker.endContact('touch')
    vi.advanceTimersByTime(10 * INTERACTION_END_DELAY_MS)
    tracker.endContact('drag')
    vi.advanceTimersByTime(INTERACTION_END_DELAY_MS - 1)
    tracker.reportScroll()
    vi.advanceTimersByTime(INTERACTION_END_DELAY_MS - 1)
    expect(getFirstFilterId()).toBeNull()

    vi.advanceTimersByTime(1)
    expect(getFirstFilterId()).toBe('lantern')
  })
})

async function createFixture(tier: Tier = 'free', storage = createMemoryStorage()) {
  const planStore = createStore(() => ({ tier }))
  const coachStore = createStore(() => ({ sceneType: null, status: 'active', timeMs: 0 }))
  const camera = { color: [90, 50, 10] }
  const sampleFrame = () => ({
    readRegion: () => ({ width: 1, height: 1, data: Uint8Array.of(...camera.color, 255) }),
  })
  const setPreviewFilter = vi.fn()
  const controller = await loadFilterController({
    storage,
    planStore,
    coachRunner: { store: coachStore },
    cameraRenderer: { setPreviewFilter, sampleFrame },
  })
  return {
    controller,
    storage,
    planStore,
    setPreviewFilter,
    getSelection: () => controller.store.getState().selectedFilterId,
    getFirstFilterId: () => controller.store.getState().stripItems[0].filterId,
    listStripIds: () => controller.store.getState().stripItems.map((item) => item.filterId),
    camera,
    setCoachState: coachStore.setState,
  }
}
