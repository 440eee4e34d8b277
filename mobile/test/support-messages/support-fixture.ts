import sharp from 'sharp'
import { expect, vi } from 'vitest'
import { loadSupportController } from '@/lib/support/support-controller'
import { createDevice, createEmail, launchApp, waitUntil } from '../account/account-fixture'

export const BODY = 'The preview freezes when I flip the camera.'
export const PHOTO_URI = 'file:///photos/1.jpg'

const jpegBytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer()

function createSupportDevice() {
  const device = {
    ...createDevice(),
    photoByUri: new Map([[PHOTO_URI, new Blob([jpegBytes])]]),
    attachmentById: new Map(),
    /** The fields and response status of each request that reached the server. */
    requests: [],
    handleRequest: vi.fn(forwardRequest),
    forwardRequest,
  }
  async function forwardRequest(url, init) {
    const response = await fetch(url, init)
    device.requests.push({ ...Object.fromEntries(init.body), status: response.status })
    return response
  }
  device.routeHandlers['/support'] = device.handleRequest
  return device
}

/** Launches the support controller against the real server. */
export async function launchSupport(device = createSupportDevice()) {
  const { attachmentById, photoByUri } = device
  const attachmentStore = {
    async copyImage(id, sourceUri) {
      if (!photoByUri.has(sourceUri)) throw new Error(`ENOENT: ${sourceUri}`)
      attachmentById.set(id, photoByUri.get(sourceUri))
    },
    openFile: async (id) =>
      attachmentById.has(id) ? { uri: id, blob: attachmentById.get(id) } : null,
    deleteFile: async (id) => void attachmentById.delete(id),
    listIds: async () => [...attachmentById.keys()],
  }
  const app = await launchApp(device)
  const controller = await loadSupportController({
    ...app,
    services: { attachmentStore },
    openSupport: vi.fn(),
  })
  const getStatuses = () => controller.store.getState().messages.map(({ status }) => status)

  return {
    ...app,
    ...controller,
    getStatuses,
    getDraft: () => controller.store.getState().draft,
    getActivity: controller.activityStore.getState,
    setOnline: (isOnline) => device.networkMonitor.setState({ isOnline }),
    waitForStatuses: (expectedStatuses) =>
      waitUntil(() => expect(getStatuses()).toEqual(expectedStatuses)),
    submitMessage(fields = {}) {
      controller.updateDraft({ body: BODY, email: createEmail(), ...fields })
      return controller.submitDraft()
    },
    restartApp() {
      app.terminateApp()
      return launchSupport(device)
    },
  }
}
