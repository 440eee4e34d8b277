import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest'
import { createStore } from 'zustand'
import { loadOnboardingController } from '@/lib/onboarding/onboarding-controller'
import { loadPermissions } from '@/lib/permissions/permissions'
import { PERMISSION_NAMES } from '@/lib/services/device'
import { createMemoryStorage } from '../support/memory-storage'

async function launchApp({
  storage = createMemoryStorage(),
  hasSpeechPrompt = true,
  answerPrompt = async () => 'granted',
} = {}) {
  const statusByName = {}
  const promptedNames = []
  const getSystemName = (name) => (name === 'speech' && !hasSpeechPrompt ? 'microphone' : name)
  const services = {
    foregroundMonitor: createStore(() => ({ isForeground: true })),
    permissionService: {
      hasSpeechPrompt,
      getStatus: async (name) => statusByName[getSystemName(name)] ?? 'undetermined',
      async requestPermission(name) {
        promptedNames.push(name)
        return (statusByName[getSystemName(name)] = await answerPrompt())
      },
    },
  }
  const permissions = await loadPermissions(services)
  const controller = await loadOnboardingController({ permissions, services, storage })
  const getStep = () => controller.store.getState().step
  return { ...controller, ...services, permissions, storage, statusByName, promptedNames, getStep }
}

describe('loadOnboardingController', () => {
  const runCommand = (command) => Promise.all([command(), vi.runAllTimersAsync()])

  beforeEach(() => {
    vi.useFakeTimers()
    return () => vi.useRealTimers()
  })

  it.each(['skipStep', 'requestStepPermission'])(
    'advances one step for two %s calls 350 ms apart',
    async (commandName) => {
      const app = await launchApp()
      void app[commandName]()
      await vi.advanceTimersByTimeAsync(350)
      await runCommand(app[commandName])

      expect(app.getStep()).toBe('microphone')
    }
  )

  it.each(['granted', 'denied'])('prompts in order when each answer is %s', async (answer) => {
    const app = await launchApp({ answerPrompt: async () => answer })
    expect(app.promptedNames).toEqual([])

    while (app.getStep()) await runCommand(app.requestStepPermission)

    expect(app.promptedNames).toEqual(['camera', 'microphone', 'speech', 'photoLibrary'])
    expect(Object.values(app.permissions.store.getState())).toEqual(Array(4).fill(answer))
  })

  it('completes without a prompt when every step is skipped, and stays complete', async () => {
    const app = await launchApp()
    while (app.getStep()) await runCommand(app.skipStep)
    expect([app.getStep(), app.promptedNames, app.isFirstLaunch]).toEqual([null, [], true])

    const restartedApp = await launchApp({ storage: app.storage })
    expect([restartedApp.getStep(), restartedApp.isFirstLaunch]).toEqual([null, false])
  })

  it('starts again after a restart before the last step', async () => {
    const app = await launchApp()
    app.skipStep()
    expect((await launchApp({ storage: app.storage })).getStep()).toBe('camera')
  })

  it('omits the speech step when the microphone permission covers it', async () => {
    const app = await launchApp({ hasSpeechPrompt: false })
    while (app.getStep()) await runCommand(app.requestStepPermission)

    expect(app.steps).toEqual(['camera', 'microphone', 'photoLibrary'])
    expect(app.permissions.store.getState().speech).toBe('granted')
  })

  it('ignores both commands while a prompt is open', async () => {
    const app = await launchApp({ answerPrompt: () => new Promise(() => {}) })
    void app.requestStepPermission()
    await vi.runAllTimersAsync()
    await Promise.all([app.requestStepPermission(), app.skipStep()])
    expect([app.getStep(), app.promptedNames]).toEqual(['camera', ['camera']])
  })

  it('advances and logs the error when the request rejects', async () => {
    const errorSpy = vi.spyOn(console, 'error').mockImplementationOnce(() => {})
    const app = await launchApp({ answerPrompt: () => Promise.reject(new Error('No activity')) })
    await runCommand(app.requestStepPermission)

    expect(app.getStep()).toBe('microphone')
    expect(errorSpy).toHaveBeenCalledOnce()
  })
})

describe('loadPermissions', () => {
  it.each(PERMISSION_NAMES)('reads %s again on return to the foreground', async (name) => {
    const { foregroundMonitor, permissions, statusByName } = await launchApp()
    for (const status of ['denied', 'granted']) {
      foregroundMonitor.setState({ isForeground: false })
      statusByName[name] = status
      foregroundMonitor.setState({ isForeground: true })
      await expect.poll(() => permissions.store.getState()[name]).toBe(status)
    }
  })

  it('keeps the last statuses when the prompt and the next read both reject', async () => {
    const errorSpy = vi.spyOn(console, 'error').mockImplementation(() => {})
    onTestFinished(() => errorSpy.mockRestore())
    const rejectCall = () => Promise.reject(new Error('No activity'))
    const { permissions, permissionService } = await launchApp({ answerPrompt: rejectCall })
    permissionService.getStatus = rejectCall

    expect(await permissions.requestPermission('camera')).toBe('undetermined')
  })

  it('does not prompt for a decided permission', async () => {
    const { permissions, promptedNames } = await launchApp({ answerPrompt: async () => 'denied' })
    await permissions.requestPermission('camera')

    expect(await permissions.requestPermission('camera')).toBe('denied')
    expect(promptedNames).toEqual(['camera'])
  })
})
