import { AppRegistry } from 'react-native'
import type { LockScreenService, Unsubscribe } from '@/lib/services/device'
import { getSamplePhotoUri } from '../camera/sample-photo-assets'
import { createDevStore } from '../state/dev-store'
import { lockStateStore } from './fake-device'

/** Every photo of the simulated locked camera shows this scene. */
const SCENE_ID = 'landscape-lake'

interface LockScreenState {
  fileNamesBySessionUri: Record<string, string[]>
  areFilesCorrupt: boolean
  cameraRequestCount: number
  secureLaunchCount: number
}

const lockScreenStore = createDevStore<LockScreenState>(
  'lockScreen',
  {
    fileNamesBySessionUri: {},
    areFilesCorrupt: false,
    cameraRequestCount: 0,
    secureLaunchCount: 0,
  },
  { isPersisted: true }
)

subscribeToField('secureLaunchCount', mountSecureActivity)

export const fakeLockScreen: LockScreenService = {
  listSessionUris: async () => Object.keys(lockScreenStore.getState().fileNamesBySessionUri),
  listFileNames: async (sessionUri) => [
    ...lockScreenStore.getState().fileNamesBySessionUri[sessionUri],
  ],
  async readFile() {
    const jpegBytes = new Uint8Array(await (await fetch(getSamplePhotoUri(SCENE_ID))).arrayBuffer())
    return lockScreenStore.getState().areFilesCorrupt ? jpegBytes.fill(0) : jpegBytes
  },
  async invalidateSession(sessionUri) {
    const { [sessionUri]: _fileNames, ...fileNamesBySessionUri } =
      lockScreenStore.getState().fileNamesBySessionUri
    lockScreenStore.setState({ fileNamesBySessionUri })
  },
  subscribeToSessions: (listener) => subscribeToField('fileNamesBySessionUri', listener),
  subscribeToCameraRequests: (listener) => subscribeToField('cameraRequestCount', listener),
}

/** Leaves a session with one photo, as the iOS locked camera extension does when it closes. */
export function addLockedCapture(): void {
  const uuid = crypto.randomUUID().toUpperCase()
  lockScreenStore.setState(({ fileNamesBySessionUri }) => ({
    fileNamesBySessionUri: {
      ...fileNamesBySessionUri,
      [`file:///sessions/${uuid}/`]: [`${Date.now()}_back_4032x3024_1_${uuid}.jpg`],
    },
  }))
}

export function requestCamera(): void {
  lockScreenStore.setState((state) => ({ cameraRequestCount: state.cameraRequestCount + 1 }))
}

export function launchOverLockScreen(): void {
  lockScreenStore.setState((state) => ({ secureLaunchCount: state.secureLaunchCount + 1 }))
}

/** Like Android's secure activity, this mounts the app again while the earlier root still exists. */
function mountSecureActivity(): void {
  const previousRootTag = document.getElementById('root')!
  const rootTag = previousRootTag.cloneNode()
  previousRootTag.replaceWith(rootTag)
  history.replaceState(null, '', '/')
  lockStateStore.setState({ isLocked: true })
  AppRegistry.runApplication('main', { rootTag })
}

function subscribeToField(fieldName: keyof LockScreenState, listener: () => void): Unsubscribe {
  return lockScreenStore.subscribe((state, previousState) => {
    if (state[fieldName] !== previousState[fieldName]) listener()
  })
}
