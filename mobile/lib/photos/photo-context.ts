import type { SqlDatabase } from '@/db/sql-database'
import type { PlanStore } from '@/lib/billing/plan-store'
import type { BaseRuntime } from '@/lib/runtime/base-runtime'
import type { Services } from '@/lib/services/services'
import type { PhotoList, PhotoListServices } from './photo-list'
import type { RunWithRepository } from './repository-queue'

export interface PhotoDependencies extends Pick<
  BaseRuntime,
  'settingsStore' | 'toastStore' | 'permissions'
> {
  services: PhotoListServices &
    Pick<Services, 'photoLibrary' | 'shareService' | 'permissionService'>
  planStore: PlanStore
  openDatabase(): Promise<SqlDatabase>
}

export interface PhotoContext extends PhotoDependencies {
  photoList: PhotoList
  runWithRepository: RunWithRepository
}
