import type { Asset } from 'expo-media-library'
import type { AssetDeletionResult } from '@/lib/services/photos'

/** expo-media-library's `AssetNotFoundException` (iOS) and `AssetPropertyNotFoundException`. */
const MISSING_PATTERN = /(Asset|Filename) not found/
/** `PHPhotosError.userCancelled`, whose localized text holds its code, and Android's message. */
const REFUSED_PATTERN = /\b3072\b|didn't grant write permission/

/** expo-media-library reports a refusal and a missing asset only through its error messages. */
export async function deleteLibraryAsset(
  asset: Pick<Asset, 'getFilename' | 'delete'>
): Promise<AssetDeletionResult> {
  try {
    // On Android, `delete` opens the confirmation without checking that the asset exists.
    await asset.getFilename()
    await asset.delete()
    return 'deleted'
  } catch (error) {
    if (MISSING_PATTERN.test(String(error))) return 'missing'
    if (REFUSED_PATTERN.test(String(error))) return 'refused'
    throw error
  }
}
