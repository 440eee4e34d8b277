import { promisify } from 'node:util'
import express, { type Request, type RequestHandler, type Response } from 'express'
import type { z } from 'zod'
import { ApiError } from './api-error'

// Any Content-Type is parsed: a skipped body would silently drop optional fields such as `id`.
const jsonParser = express.json({ limit: '32kb', type: () => true })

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
  return parseInput(schema, (await readBody(jsonParser, request, response)) ?? {})
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const descriptions = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'request'}: ${message}`
  )
  throw new ApiError('request_invalid', descriptions.join('; '))
}
