import AsyncStorage from '@react-native-async-storage/async-storage'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { createStore } from 'zustand'
import { loadBaseRuntime, memoizeLoader } from '@/lib/runtime/base-runtime'
import { flushPromises } from '../support/flush-promises'

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => ['smidge.settings'],
    multiGet: vi.fn(async ([key]) => [[key, '{"state":{"gridColumns":5},"version":0}']]),
  },
}))

function createServices(isOnline: boolean) {
  return {
    apiUrl: 'http://localhost',
    fetch: vi.fn(() => new Promise(() => {})),
    networkMonitor: createStore(() => ({ isOnline })),
    foregroundMonitor: { subscribe: vi.fn() },
    tokenStore: { readSecret: vi.fn(async () => null), writeSecret: vi.fn() },
    permissionService: { getStatus: vi.fn(async () => 'granted') },
  }
}

describe('loadBaseRuntime', () => {
  it.each([
    ['the stored state', () => AsyncStorage.multiGet],
    ['the token', (services) => services.tokenStore.readSecret],
    ['a permission', (services) => services.permissionService.getStatus],
  ])('rejects without side effects when reading %s fails', async (_source, getReadMock) => {
    const services = createServices(true)
    getReadMock(services).mockRejectedValueOnce(new Error('I/O error'))

    await expect(loadBaseRuntime(services)).rejects.toThrow('I/O error')
    await flushPromises()
    expect(services.foregroundMonitor.subscribe).not.toHaveBeenCalled()
    expect(services.fetch).not.toHaveBeenCalled()

    const { settingsStore, queryClient } = await loadBaseRuntime(services)
    onTestFinished(() => queryClient.unmount())
    expect(settingsStore.getState().gridColumns).toBe(5)
  })

  it('resumes requests on reconnect while no React root is mounted', async () => {
    const services = createServices(false)
    const { queryClient } = await loadBaseRuntime(services)
    onTestFinished(() => queryClient.unmount())
    await flushPromises()
    expect(services.fetch).not.toHaveBeenCalled()

    services.networkMonitor.setState({ isOnline: true })

    await vi.waitFor(() => expect(services.fetch).toHaveBeenCalledOnce())
  })
})

describe('memoizeLoader', () => {
  it('shares one result between concurrent and later calls', async () => {
    const load = vi.fn(async () => ({}))
    const loadShared = memoizeLoader(load)
    const results = [...(await Promise.all([loadShared(), loadShared()])), await loadShared()]
    expect(new Set(results).size).toBe(1)
    expect(load).toHaveBeenCalledOnce()
  })

  it('loads again after a rejection', async () => {
    const load = vi.fn().mockRejectedValueOnce(new Error('Disk full')).mockResolvedValue('runtime')
    const loadShared = memoizeLoader(load)
    await expect(loadShared()).rejects.toThrow('Disk full')
    expect(await loadShared()).toBe('runtime')
  })
})
