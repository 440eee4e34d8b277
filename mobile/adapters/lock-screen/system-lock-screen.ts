import { Directory, File } from 'expo-file-system'
import { Platform } from 'react-native'
import type { Unsubscribe } from '@/lib/services/device'
import type { LockScreenService } from '@/lib/services/lock-screen'
import { lockScreenModule } from '@/modules/lock-screen'

export const systemLockScreen: LockScreenService = {
  listSessionUris: async () => (Platform.OS === 'ios' ? lockScreenModule.listSessionUris() : []),
  listFileNames: async (sessionUri) => new Directory(sessionUri).list().map(({ name }) => name),
  readFile: (sessionUri, fileName) => new File(sessionUri, fileName).bytes(),
  invalidateSession: (sessionUri) => lockScreenModule.invalidateSession(sessionUri),
  subscribeToSessions: (listener) => subscribeToEvent('onSessionsChange', listener),
  subscribeToCameraRequests: (listener) => subscribeToEvent('onCameraRequest', listener),
}

function subscribeToEvent(...args: Parameters<typeof lockScreenModule.addListener>): Unsubscribe {
  const subscription = lockScreenModule.addListener(...args)
  return () => subscription.remove()
}
