import type { StoreApi } from 'zustand'
import type { SqlDatabase } from '@/db/sql-database'
import type { PlanStore } from '@/lib/billing/plan-store'
import type { ToastStore } from '@/lib/notices/toast-store'
import type { Permissions } from '@/lib/permissions/permissions'
import type { Services } from '@/lib/services/services'
import type { SettingsStore } from '@/lib/settings/settings'
import type { StillRenderer } from '@/lib/stills/still-renderer'
import type { KeyValueStorage } from '@/lib/storage/persisted-store'
import type { PhotoList, PhotoListServices } from './photo-list'
import type { RunWithRepository } from './repository-queue'

export interface PhotoDependencies {
  storage: KeyValueStorage
  settingsStore: SettingsStore
  toastStore: ToastStore
  permissions: Permissions
  services: PhotoListServices &
    Pick<Services, 'photoLibrary' | 'shareService' | 'permissionService'>
  planStore: PlanStore
  stillRenderer: Pick<StillRenderer, 'renderStill'>
  openDatabase(): Promise<SqlDatabase>
}

/** The work that is in progress. */
export interface PhotoActivity {
  /** Photos whose save has not ended, including deferred ones. Not all of them are listed yet. */
  savingIds: string[]
  /** The library copies that the user has requested. */
  copyProgress: { ids: string[]; completedCount: number } | null
  /** Increments after each run of library copies, which invalidates what was read of the library. */
  libraryRevision: number
}

export interface PhotoContext extends PhotoDependencies {
  activityStore: StoreApi<PhotoActivity>
  /** The photos that were deleted in this launch. */
  deletedIds: Set<string>
  photoList: PhotoList
  runWithRepository: RunWithRepository
}
