import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'
import { useIsOnline } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import type { RetryReason } from '@/lib/support/support-context'
import type { SupportMessage } from '@/lib/support/support-state'

/** Null while the file is opening, and if it is missing. */
export function useAttachmentUri(attachmentId: string): string | null {
  const { attachmentStore } = useRuntime().services
  const { data } = useQuery({
    queryKey: ['support-attachment', attachmentId],
    queryFn: async () => (await attachmentStore.openFile(attachmentId))?.uri ?? null,
    networkMode: 'always',
  })
  return data ?? null
}

export type DeliveryStatus = 'sending' | 'offline' | RetryReason | 'sent' | 'rejected'

export function useDeliveryStatus({ id, status }: SupportMessage): DeliveryStatus {
  const { activityStore } = useRuntime().supportController
  const retryReason = useStore(activityStore, (activity) => activity.retryReasonById[id])
  const isOnline = useIsOnline()
  if (status !== 'queued') return status
  return isOnline ? (retryReason ?? 'sending') : 'offline'
}
