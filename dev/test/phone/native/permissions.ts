import { waitForDuration } from './clock'
import { setAppState } from './device'
import { createTestState, IS_IOS } from './native-module'

const PROMPT_DURATION_MS = 300

export const permissions = createTestState(() => ({
  statusByName: createStatuses('granted'),
  promptAnswer: 'granted',
  promptedNames: [] as string[],
}))

export function createStatuses(status: string) {
  return { camera: status, microphone: status, speech: status, photoLibrary: status }
}

export async function getPermission(name: string) {
  const status = permissions.statusByName[name]
  // iOS prompts once. Android prompts again after a first refusal.
  const promptCount = permissions.promptedNames.filter((item) => item === name).length
  const canAskAgain = status !== 'denied' || (!IS_IOS && promptCount === 1)
  return { status, canAskAgain, granted: status === 'granted', expires: 'never' }
}

export async function requestPermission(name: string) {
  const { granted, canAskAgain } = await getPermission(name)
  if (!granted && canAskAgain) {
    permissions.promptedNames.push(name)
    // Android's prompt pauses the activity, which React Native reports as `background`.
    setAppState(IS_IOS ? 'inactive' : 'background')
    await waitForDuration(PROMPT_DURATION_MS)
    permissions.statusByName[name] = permissions.promptAnswer
    setAppState('active')
  }
  return getPermission(name)
}
