import type { SqlDatabase } from '@/db/sql-database'
import type { TierStore } from '@/lib/billing/tier-store'
import type { BaseRuntime } from '@/lib/runtime/base-runtime'
import type { Services } from '@/lib/services/services'
import type { PhotoList, PhotoListServices } from './photo-list'
import type { RunWithRepository } from './photo-repository'

export interface PhotoDependencies extends Pick<
  BaseRuntime,
  'settingsStore' | 'toastStore' | 'permissions'
> {
  services: PhotoListServices &
    Pick<Services, 'photoLibrary' | 'shareService' | 'permissionService'>
  tierStore: TierStore
  openDatabase(): Promise<SqlDatabase>
}

export interface PhotoContext extends PhotoDependencies {
  photoList: PhotoList
  runWithRepository: RunWithRepository
}
