import { describe, expect, it } from 'vitest'
import { loadPersistedStore } from '@/lib/persisted-store'
import { settingsSchema } from '@/lib/settings/settings'
import { createMemoryStorage } from '../support/memory-storage'

const loadSettings = (storage) => loadPersistedStore(storage, 'settings', settingsSchema)

describe('settings store', () => {
  it('restores a changed value on the next load', async () => {
    const storage = createMemoryStorage()
    const firstStore = await loadSettings(storage)
    firstStore.setState({ gridColumns: 5 })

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
