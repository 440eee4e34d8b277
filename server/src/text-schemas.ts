import { z } from 'zod'

/** Parses a string as JSON. Pipe it into the schema of the value. */
export const jsonTextSchema = createParsedTextSchema<unknown>(JSON.parse, 'must be valid JSON')

/** Reports `message` in place of the parser's error, which could quote a secret. */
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
