import { z } from 'zod'
import type { ApiClient } from '@/lib/api/http-client'

export function sendSignInCode(httpClient: ApiClient, email: string): Promise<void> {
  return httpClient.sendRequest({
    method: 'POST',
    path: '/auth/code',
    json: { email },
    responseSchema: z.void(),
  })
}
