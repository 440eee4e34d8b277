import { Platform } from 'react-native'
import { beforeEach, describe, expect, it, vi } from 'vitest'
import { createLockStateMonitor, systemLockScreen } from '@/adapters/system-lock-screen'
import { lockScreenModule } from '@/modules/lock-screen'

vi.mock('react-native', () => ({ Platform: {} }))
vi.mock('@/modules/lock-screen', () => ({
  lockScreenModule: { getKeyguardState: vi.fn(), dismissKeyguard: vi.fn(), addListener: vi.fn() },
}))
vi.mock('expo-file-system', () => ({}))

beforeEach(() => {
  vi.resetAllMocks()
  Platform.OS = 'android'
})

describe('createLockStateMonitor', () => {
  it.each([
    [true, true, true],
    [true, false, false],
    [false, true, false],
  ])(
    'maps isSecureActivity %s and isKeyguardLocked %s to %s',
    (isSecure, isKeyguardLocked, isLocked) => {
      setKeyguardState(isSecure, isKeyguardLocked)
      expect(createLockStateMonitor().getState()).toEqual({ isLocked })
    }
  )

  it('notifies once when the secure activity replaces the main one', () => {
    setKeyguardState(false, false)
    const listener = vi.fn()
    createLockStateMonitor().subscribe(listener)
    const [[, emitKeyguardChange]] = lockScreenModule.addListener.mock.calls
    setKeyguardState(true, true)
    emitKeyguardChange()
    emitKeyguardChange()
    expect(listener).toHaveBeenCalledExactlyOnceWith({ isLocked: true }, { isLocked: false })
  })

  it('unlocks only if the keyguard is gone after the prompt', async () => {
    vi.spyOn(console, 'error').mockReturnValue()
    setKeyguardState(true, true)
    const monitor = createLockStateMonitor()
    expect(await monitor.requestUnlock()).toBe(false)
    lockScreenModule.dismissKeyguard.mockRejectedValueOnce(new Error('No activity'))
    expect(await monitor.requestUnlock()).toBe(false)
    lockScreenModule.dismissKeyguard.mockImplementation(async () => setKeyguardState(true, false))
    expect(await monitor.requestUnlock()).toBe(true)
    expect(monitor.getState()).toEqual({ isLocked: false })
  })

  it('calls no Android function on iOS', async () => {
    Platform.OS = 'ios'
    expect(await createLockStateMonitor().requestUnlock()).toBe(true)
    expect(lockScreenModule.getKeyguardState).not.toHaveBeenCalled()
    expect(lockScreenModule.dismissKeyguard).not.toHaveBeenCalled()
  })
})

describe('systemLockScreen', () => {
  it('lists no sessions on Android', async () => {
    expect(await systemLockScreen.listSessionUris()).toEqual([])
  })
})

function setKeyguardState(isSecureActivity, isKeyguardLocked) {
  lockScreenModule.getKeyguardState.mockReturnValue({ isSecureActivity, isKeyguardLocked })
}
