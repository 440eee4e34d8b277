import { errorResponseSchema, type ErrorCode, type ErrorReason } from '@smidge/core/api/errors'
import type { z } from 'zod'
import type { Services } from '@/lib/services/services'

const DEFAULT_TIMEOUT_MS = 10_000

export interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'DELETE'
  /** Includes the query string, if any. */
  path: string
  /** `z.void()` for a 204 response. */
  responseSchema: z.ZodType<Result>
  json?: unknown
  body?: BodyInit
  headers?: Record<string, string>
  signal?: AbortSignal
  timeoutMs?: number
}

export interface ApiClient {
  /** Rejects with `ApiError` for an HTTP error status; any other rejection means no usable reply. */
  sendRequest<Result>(request: ApiRequest<Result>): Promise<Result>
}

export class ApiError extends Error {
  constructor(
    readonly status: number,
    /** Null when the body is not the API's error format, as from a proxy or a captive portal. */
    readonly code: string | null,
    message: string,
    readonly retryAfterSeconds: number | null = null,
    readonly reason?: string
  ) {
    super(message)
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.some((code) => code === error.code)
}

export function hasErrorReason(error: unknown, reason: ErrorReason): boolean {
  return error instanceof ApiError && error.reason === reason
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return true
  return error.code === null || error.status >= 500 || error.status === 429
}

/** Creates the client for requests that carry no token. */
export function createHttpClient(services: Pick<Services, 'apiUrl' | 'fetch'>): ApiClient {
  const baseUrl = services.apiUrl.replace(/\/+$/, '')

  return {
    async sendRequest({ method, path, responseSchema, json, body, headers, signal, timeoutMs }) {
      const timeoutSignal = AbortSignal.timeout(timeoutMs ?? DEFAULT_TIMEOUT_MS)
      const response = await services.fetch(baseUrl + path, {
        method,
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
        headers: json ? { 'Content-Type': 'application/json', ...headers } : headers,
        body: json ? JSON.stringify(json) : body,
      })
      if (!response.ok) throw await readApiError(response)
      return responseSchema.parse(response.status === 204 ? undefined : await response.json())
    },
  }
}

async function readApiError(response: Response): Promise<ApiError> {
  const { data } = errorResponseSchema.safeParse(await response.json().catch(() => null))
  const message = data?.error.message ?? `Request failed with status ${response.status}`
  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || null
  return new ApiError(
    response.status,
    data?.error.code ?? null,
    message,
    retryAfterSeconds,
    data?.error.reason
  )
}
