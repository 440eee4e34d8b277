import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'
import { getItemAsync } from 'expo-secure-store'
import { speak } from 'expo-speech'
import { beforeEach, describe, expect, it, vi } from 'vitest'
import { createStore } from 'zustand'
import { createNetworkMonitor } from '@/adapters/network-monitor'
import { secureTokenStore } from '@/adapters/secure-token-store'
import { snapshotJpegEncoder } from '@/adapters/snapshot-jpeg-encoder'
import { systemVoice } from '@/adapters/system-voice'
import { flushPromises } from '../support/flush-promises'
import { Platform, setAppState } from './fake-react-native'

vi.mock('react-native', async () => ({
  ...(await import('./fake-react-native')),
  PixelRatio: { get: () => 3 },
}))
vi.mock('expo-network', () => ({ addNetworkStateListener: vi.fn(), getNetworkStateAsync: vi.fn() }))
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: vi.fn(),
}))
vi.mock('expo-speech', () => ({ speak: vi.fn() }))
vi.mock('expo-gl', () => ({ GLView: { takeSnapshotAsync: async () => ({ localUri: 'a.jpeg' }) } }))
vi.mock('expo-file-system', () => ({
  File: class {
    bytes = async () => Uint8Array.of(1)
    delete = vi.fn()
  },
}))
vi.mock('@/adapters/recognition/system-recognizer', () => ({ createSystemRecognizer: vi.fn() }))

beforeEach(() => {
  vi.clearAllMocks()
  Platform.OS = 'ios'
  setAppState('active')
})

describe('createNetworkMonitor', () => {
  it('reads the state again on return to the foreground, and notifies only of changes', async () => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: true })
    const foregroundMonitor = createStore(() => ({ isForeground: false }))
    const onlineStates = []
    createNetworkMonitor(foregroundMonitor).subscribe(({ isOnline }) => onlineStates.push(isOnline))
    await flushPromises()

    const [emitState] = addNetworkStateListener.mock.calls[0]
    for (const isConnected of [true, false, false]) emitState({ isConnected })
    foregroundMonitor.setState({ isForeground: true })
    await flushPromises()
    expect(onlineStates).toEqual([false, true])
  })
})

describe('secureTokenStore', () => {
  it('reads a value that cannot be decrypted as absent', async () => {
    getItemAsync.mockRejectedValue({ code: 'ERR_DECRYPT' })
    expect(await secureTokenStore.readSecret('token')).toBeNull()
  })

  it('rejects while the keychain is unavailable, so that no secret is overwritten', async () => {
    getItemAsync.mockRejectedValue({ code: 'ERR_KEY_CHAIN' })
    await expect(secureTokenStore.readSecret('token')).rejects.toEqual({ code: 'ERR_KEY_CHAIN' })
  })
})

describe('snapshotJpegEncoder', () => {
  it('delays its blocking flush until an iOS app is active', async () => {
    const gl = { flushEXP: vi.fn() }
    setAppState('inactive')
    const pendingBytes = snapshotJpegEncoder.encodeFramebuffer({
      gl,
      size: { width: 3, height: 3 },
    })
    await flushPromises()
    expect(gl.flushEXP).not.toHaveBeenCalled()
    setAppState('active')
    expect(await pendingBytes).toEqual(Uint8Array.of(1))
  })
})

describe('systemVoice', () => {
  it.each([
    ['android', 1.5, 1.5],
    ['ios', 0.5, 0.5],
    ['ios', 1, 1],
    ['ios', 1.5, 7 / 6],
  ])('maps a speech rate on %s from %d to %d', (platform, speechRate, expectedRate) => {
    Platform.OS = platform
    void systemVoice.speakText('Hello', speechRate)
    expect(speak.mock.calls[0][1].rate).toBeCloseTo(expectedRate)
  })
})
