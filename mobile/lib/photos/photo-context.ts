import type { SqlDatabase } from '@/db/sql-database'
import type { PlanStore } from '@/lib/billing/plan-store'
import type { SettingsStore } from '@/lib/settings/settings'
import type { ToastStore } from '@/lib/notices/toast-store'
import type { Permissions } from '@/lib/permissions/permissions'
import type { Services } from '@/lib/services/services'
import type { PhotoList, PhotoListServices } from './photo-list'
import type { RunWithRepository } from './repository-queue'

export interface PhotoDependencies {
  settingsStore: SettingsStore
  toastStore: ToastStore
  permissions: Permissions
  services: PhotoListServices &
    Pick<Services, 'photoLibrary' | 'shareService' | 'permissionService'>
  planStore: PlanStore
  openDatabase(): Promise<SqlDatabase>
}

export interface PhotoContext extends PhotoDependencies {
  photoList: PhotoList
  runWithRepository: RunWithRepository
}
