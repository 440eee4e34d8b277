import path from 'node:path'
import { readFile } from './file-system'
import { createNativeError, createTestState, IS_IOS } from './native-module'
import { getPermission, permissions, requestPermission } from './permissions'

export const library = createTestState(() => ({
  assets: [] as { id: string; filename: string; bytes: Uint8Array; movieBytes?: Uint8Array }[],
  createdCount: 0,
  /** The user's answer to the system's confirmation. */
  isDeletionAccepted: true,
}))

/** Returns the id of the new asset. */
export function addLibraryAsset(imageUri: string, movieUri?: string) {
  assertPermission()
  const id = (IS_IOS ? 'ph://' : 'content://media/external/images/media/') + ++library.createdCount
  library.assets.push({
    id,
    filename: path.basename(imageUri),
    bytes: readFile(imageUri),
    movieBytes: movieUri ? readFile(movieUri) : undefined,
  })
  return id
}

export function createMediaLibraryModules() {
  return {
    ExpoMediaLibraryNext: {
      Asset,
      Album: class {},
      Query,
      getPermissionsAsync: () => getPermission('photoLibrary'),
      requestPermissionsAsync: () => requestPermission('photoLibrary'),
    },
  }
}

class Asset {
  constructor(readonly id: string) {}

  static async create(uri: string) {
    return new Asset(addLibraryAsset(uri))
  }

  static async delete(assets: Asset[]) {
    assertPermission()
    if (!library.isDeletionAccepted) {
      throw new Error(
        IS_IOS
          ? 'The operation couldn’t be completed. (PHPhotosErrorDomain error 3072.)'
          : "User didn't grant write permission to requested files."
      )
    }
    library.assets = library.assets.filter(({ id }) => !assets.some((asset) => asset.id === id))
  }

  async getFilename() {
    const asset = library.assets.find(({ id }) => id === this.id)
    if (asset) return asset.filename
    throw IS_IOS
      ? createNativeError('ERR_ASSET_NOT_FOUND', `Asset not found: ${this.id}`)
      : createNativeError('ERR_ASSET_PROPERTY_NOT_FOUND', 'Filename not found.')
  }
}

/** Every asset of a test is recent, so the time bounds exclude none. */
class Query {
  gte = () => this
  lte = () => this
  exeForMetadata = async () => library.assets
}

function assertPermission() {
  if (permissions.statusByName.photoLibrary === 'granted') return
  throw createNativeError('ERR_FAILED_TO_GRANT_PERMISSIONS', 'Unable to grant permissions')
}
