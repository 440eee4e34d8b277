import { describe, expect, it, vi } from 'vitest'
import { createToastStore } from '@/lib/notices/toast-store'
import { loadSettingsStore, selectCaptureMode } from '@/lib/settings/settings'
import { createMemoryStorage } from '../support/memory-storage'

const loadSettings = (storage) => loadSettingsStore(storage, createToastStore())

describe('settings store', () => {
  it('restores a changed value on the next load', async () => {
    const storage = createMemoryStorage()
    const firstStore = await loadSettings(storage)
    firstStore.setState({ gridColumns: 5 })

    expect((await loadSettings(storage)).getState().gridColumns).toBe(5)
  })

  it('applies captureModeOverride until the next load', async () => {
    const storage = createMemoryStorage()
    const store = await loadSettings(storage)
    store.setState({ captureMode: 'balanced', captureModeOverride: 'quality' })

    expect(selectCaptureMode(store.getState())).toBe('quality')
    expect(selectCaptureMode((await loadSettings(storage)).getState())).toBe('balanced')
  })

  it('reports a failed write, and stores its value with the next change', async () => {
    const storage = createMemoryStorage()
    const toastStore = createToastStore()
    const store = await loadSettingsStore(storage, toastStore)
    vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('No space left on device'))

    store.setState({ gridColumns: 5 })
    await vi.waitFor(() => expect(toastStore.getState().toast.text).toContain('wasn’t saved'))
    store.setState({ aspect: '1:1' })

    expect((await loadSettings(storage)).getState().gridColumns).toBe(5)
  })

  it('resets an invalid field and keeps the valid fields', async () => {
    const state = { speechRate: 9, aspect: '16:9' }
    const storage = createMemoryStorage({
      'smidge.settings': JSON.stringify({ state, version: 0 }),
    })

    expect((await loadSettings(storage)).getState()).toMatchObject({
      speechRate: 1,
      aspect: '16:9',
    })
  })

  it.each(['{"state":', 'null', '{"state":7}'])('loads the defaults from %s', async (json) => {
    const store = await loadSettings(createMemoryStorage({ 'smidge.settings': json }))

    expect(store.getState()).toMatchObject({ aspect: '3:4', syncMode: 'appOnly', gridColumns: 3 })
  })
})
