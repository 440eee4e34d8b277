import { beforeEach, expect, it, vi } from 'vitest'
import { documentAttachmentStore } from '@/adapters/document-attachment-store'
import { ATTACHMENT_FORMAT } from '@/lib/support/attachment-files'

const { fileUris, manipulate } = vi.hoisted(() => ({ fileUris: new Set(), manipulate: vi.fn() }))

vi.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
}))

vi.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/')
      this.name = this.uri.split('/').at(-1)
      this.exists = fileUris.has(this.uri)
    }
    create = () => fileUris.add(this.uri)
    delete = () => fileUris.delete(this.uri)
    move = async ({ uri }) => this.delete() && fileUris.add(uri)
    list = () =>
      [...fileUris].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new Entry(uri))
  }
  return { Directory: Entry, File: Entry, Paths: { document: 'documents' } }
})

beforeEach(() => fileUris.clear())

function mockSourceImage(width, height) {
  async function saveAsync() {
    fileUris.add('cache/image.jpg')
    return { uri: 'cache/image.jpg' }
  }
  const image = { width, height, saveAsync: vi.fn(saveAsync), release: vi.fn() }
  const context = { renderAsync: async () => image, resize: vi.fn(() => context), release: vi.fn() }
  manipulate.mockReturnValue(context)
  return { context, image }
}

it.each([
  [6048, 8064, [[{ height: 2048 }]]],
  [4032, 2268, [[{ width: 2048 }]]],
  [960, 1280, []],
])('re-encodes a %i × %i photo with resize calls %j', async (width, height, expectedCalls) => {
  const { context, image } = mockSourceImage(width, height)
  await documentAttachmentStore.copyImage('a', 'photo.jpg', ATTACHMENT_FORMAT)

  expect(context.resize.mock.calls).toEqual(expectedCalls)
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 })
  expect(fileUris).not.toContain('cache/image.jpg')
  expect(await documentAttachmentStore.listIds()).toEqual(['a'])

  await documentAttachmentStore.deleteFile('a')
  expect(await documentAttachmentStore.openFile('a')).toBeNull()
})

it('releases the native objects when encoding fails', async () => {
  const { context, image } = mockSourceImage(960, 1280)
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'))

  const copyPromise = documentAttachmentStore.copyImage('a', 'photo.jpg', ATTACHMENT_FORMAT)
  await expect(copyPromise).rejects.toThrow('ENOSPC')
  expect(context.release).toHaveBeenCalledOnce()
  expect(image.release).toHaveBeenCalledOnce()
})
