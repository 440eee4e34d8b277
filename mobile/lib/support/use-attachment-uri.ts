import { useQuery } from '@tanstack/react-query'
import { useRuntime } from '@/lib/runtime/runtime-context'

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
