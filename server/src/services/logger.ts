import { DrizzleQueryError } from 'drizzle-orm'
import type { Request, RequestHandler, Response } from 'express'
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino'
import { pinoHttp } from 'pino-http'

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination)
}

/** Logs an allowlist of fields: headers, query strings and bodies hold credentials and user data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    // pino-http synthesizes an error for each 5xx status. The error handler logs the real cause.
    customErrorObject: (_request, _response, _error, { err, ...fields }) => fields,
    serializers: {
      err: serializeError,
      req: (request: Request) => ({ id: request.id, method: request.method, path: request.path }),
      res: (response: Response) => ({
        statusCode: response.statusCode,
        errorCode: response.locals.errorCode,
      }),
    },
  })
}

// Library errors carry query parameters, request headers and bodies as properties.
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query }
  }
  if (!(error instanceof Error)) return { message: String(error) }
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  }
}
