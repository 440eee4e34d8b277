import { randomUUID } from 'node:crypto'
import type { EndSessionRequest, EndSessionResponse } from '@smidge/core/api/coaching'
import type { FrameResponse, StartSessionResponse } from '@smidge/core/api/coaching'
import type { ErrorResponse } from '@smidge/core/api/errors'
import type { VerifyReceiptRequest } from '@smidge/core/api/purchases'
import type { Entitlement } from '@smidge/core/entitlement/entitlement'

export interface ApiResponse<Body = object> {
  status: number
  headers: Headers
  /** `Body` after a success status, `ErrorResponse` after an error status. */
  body: Body & Partial<ErrorResponse>
}

/** An HTTP client for tests and benchmarks. It returns error statuses and never retries. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
    private readonly defaultHeaders: Record<string, string> = {}
  ) {}

  /** Sends `body` as multipart data, as a JPEG or as JSON, according to its type. */
  async sendRequest<Body = object>(
    method: string,
    path: string,
    body?: object,
    headers: Record<string, string> = {}
  ): Promise<ApiResponse<Body>> {
    const { contentType, content } = encodeBody(body)
    const response = await fetch(this.baseUrl + path, {
      method,
      body: content,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(contentType && { 'Content-Type': contentType }),
        ...this.defaultHeaders,
        ...headers,
      },
    })
    const text = await response.text()
    return { status: response.status, headers: response.headers, body: JSON.parse(text || '{}') }
  }

  /** Posts to a route that issues a token, and returns a client that sends that token. */
  async obtainToken(path: string, request?: object): Promise<ApiClient> {
    const { status, body } = await this.sendRequest<{ token: string }>('POST', path, request)
    if (body.error) throw new Error(`POST ${path} returned ${status} ${body.error.code}`)
    return new ApiClient(this.baseUrl, body.token, this.defaultHeaders)
  }

  createAnonymousClient(installationId: string = randomUUID()): Promise<ApiClient> {
    return this.obtainToken('/auth/anonymous', { installationId })
  }

  async getEntitlement(): Promise<Entitlement> {
    return (await this.sendRequest<Entitlement>('GET', '/entitlement')).body
  }

  verifyReceipt(request: VerifyReceiptRequest): Promise<ApiResponse<Entitlement>> {
    return this.sendRequest('POST', '/entitlement/verify', request)
  }

  startSession(id?: string): Promise<ApiResponse<StartSessionResponse>> {
    return this.sendRequest('POST', '/coach/sessions', { id })
  }

  sendFrame(sessionId: string, jpegBytes: Uint8Array): Promise<ApiResponse<FrameResponse>> {
    return this.sendRequest('POST', `/coach/sessions/${sessionId}/frame`, jpegBytes)
  }

  endSession(
    sessionId: string,
    report?: EndSessionRequest
  ): Promise<ApiResponse<EndSessionResponse>> {
    return this.sendRequest('POST', `/coach/sessions/${sessionId}/end`, report)
  }

  sendSupportMessage(
    fields: Record<string, string>,
    attachmentBytes?: Uint8Array
  ): Promise<ApiResponse<{ id: string }>> {
    const form = new FormData()
    for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) {
      form.set(name, value)
    }
    if (attachmentBytes) {
      form.set('attachment', new Blob([new Uint8Array(attachmentBytes)]), 'photo.jpg')
    }
    return this.sendRequest('POST', '/support', form)
  }
}

function encodeBody(body?: object): { content?: BodyInit; contentType?: string } {
  if (body === undefined || body instanceof FormData) return { content: body }
  return body instanceof Uint8Array
    ? { content: body as Uint8Array<ArrayBuffer>, contentType: 'image/jpeg' }
    : { content: JSON.stringify(body), contentType: 'application/json' }
}
