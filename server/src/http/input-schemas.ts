import { z } from 'zod'
import { ApiError } from './api-error'

/** Parses a string as JSON. Pipe it into the schema of the value. */
export const jsonTextSchema = createParsedTextSchema<unknown>(JSON.parse, 'must be valid JSON')

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const descriptions = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'request'}: ${message}`
  )
  throw new ApiError('request_invalid', descriptions.join('; '))
}

/** Reports `message` instead of the parser's error, which could quote a secret. */
export function createParsedTextSchema<Output>(
  parseText: (text: string) => Output,
  message: string
): z.ZodType<Output, string> {
  return z.string().transform((text, context) => {
    try {
      return parseText(text)
    } catch {
      context.addIssue(message)
      return z.NEVER
    }
  })
}
