import { useStore } from 'zustand'
import { useIsOnline } from '@/lib/api/use-is-online'
import { useRuntime } from '@/lib/runtime/runtime-context'
import type { RetryReason } from './support-context'
import type { SupportMessage } from './support-state'

export type DeliveryStatus = 'sending' | 'offline' | RetryReason | 'sent' | 'rejected'

export function useDeliveryStatus({ id, status }: SupportMessage): DeliveryStatus {
  const { activityStore } = useRuntime().supportController
  const retryReason = useStore(activityStore, (activity) => activity.retryReasonById[id])
  const isOnline = useIsOnline()
  if (status !== 'queued') return status
  return isOnline ? (retryReason ?? 'sending') : 'offline'
}
