import express, { type Request, type RequestHandler, type Response } from 'express'
import ipaddr from 'ipaddr.js'
import { promisify } from 'node:util'
import type { z } from 'zod'
import { createBodySizeError } from './api-error'
import { parseInput } from './input-schemas'

const MAX_JSON_BYTES = 32 * 1024
const BODY_IDLE_TIMEOUT_MS = 15_000
/** Some proxies append `192.0.2.1:4711` or `[2001:db8::1]:4711` to X-Forwarded-For. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/

const readJson = createBodyReader(express.json, MAX_JSON_BYTES)

/** The reader ignores Content-Type: a skipped body would silently drop optional fields such as `id`. */
export function createBodyReader(
  createParser: typeof express.raw,
  maxBytes: number
): (request: Request, response: Response) => Promise<unknown> {
  const parser = createParser({ limit: maxBytes, type: () => true })
  return async (request, response) => {
    if (exceedsContentLength(request, maxBytes)) throw createBodySizeError(maxBytes)
    return readBody(parser, request, response)
  }
}

/**
 * Runs a body parser inside a handler, so that nothing is buffered before authentication. Node
 * destroys the socket, which releases the buffered bytes, if it idles for `BODY_IDLE_TIMEOUT_MS`.
 */
export async function readBody(
  parser: RequestHandler,
  request: Request,
  response: Response
): Promise<unknown> {
  request.setTimeout(BODY_IDLE_TIMEOUT_MS)
  await promisify(parser)(request, response)
  request.setTimeout(0)
  return request.body
}

/** The body parsers enforce their limits too, but read the entire request before they fail. */
export function exceedsContentLength(request: Request, maxBytes: number): boolean {
  return Number(request.headers['content-length']) > maxBytes
}

/** An absent body is validated as `{}`. */
export async function readJsonBody<Output>(
  schema: z.ZodType<Output>,
  request: Request,
  response: Response
): Promise<Output> {
  return parseInput(schema, (await readJson(request, response)) ?? {})
}

/** Returns the client's IPv4 address or IPv6 /64 prefix: one subscriber controls a whole prefix. */
export function getClientKey({ ip = '' }: Pick<Request, 'ip'>): string {
  const host = ip.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2')
  if (!ipaddr.isValid(host)) return 'unknown'
  const address = ipaddr.process(host)
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString()
}
