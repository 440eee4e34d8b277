import express, { type Request, type RequestHandler, type Response } from 'express'
import ipaddr from 'ipaddr.js'
import { promisify } from 'node:util'
import type { z } from 'zod'
import { ApiError, createBodySizeError } from './api-error'

const MAX_JSON_BYTES = 32 * 1024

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

/** Runs a body parser inside a handler, so that nothing is buffered before authentication. */
export async function readBody(
  parser: RequestHandler,
  request: Request,
  response: Response
): Promise<unknown> {
  await promisify(parser)(request, response)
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

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const descriptions = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'request'}: ${message}`
  )
  throw new ApiError('request_invalid', descriptions.join('; '))
}

/** Returns the client's IPv4 address or IPv6 /64 prefix: one subscriber controls a whole prefix. */
export function getClientKey({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown'
  const address = ipaddr.process(ip)
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString()
}
