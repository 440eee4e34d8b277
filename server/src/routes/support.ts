import { Router, type Request, type Response } from 'express'
import multer from 'multer'
import {
  ATTACHMENT_FIELD_NAME,
  MAX_ATTACHMENT_BYTES,
  supportRequestSchema,
} from '@smidge/core/api/support'
import { authenticateRequest } from '../auth/authentication'
import { ApiError } from '../http/api-error'
import { parseInput } from '../http/input-schemas'
import { exceedsContentLength, readBody } from '../http/request-input'
import type { Dependencies } from '../services/dependencies'
import { getAttachmentFileName, storeSupportMessage } from '../support/messages'

const MAX_FIELD_BYTES = 32 * 1024
const MAX_FIELD_COUNT = 8
const MAX_REQUEST_BYTES = MAX_ATTACHMENT_BYTES + MAX_FIELD_COUNT * MAX_FIELD_BYTES

const multipartParser = multer({
  limits: {
    fileSize: MAX_ATTACHMENT_BYTES,
    files: 1,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  },
}).single(ATTACHMENT_FIELD_NAME)

export function createSupportRouter(dependencies: Dependencies): Router {
  return Router().post('/support', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    await dependencies.rateLimiter.consumePoint('supportRequestsPerAccount', principal.userId)

    const fields = await readMultipartBody(request, response)
    const {
      id,
      body,
      email: replyEmail = principal.email,
    } = parseInput(supportRequestSchema, fields)
    if (!replyEmail) {
      throw new ApiError('request_invalid', 'email: required for an anonymous account')
    }

    const attachmentBytes = request.file?.buffer
    const attachmentFileName = attachmentBytes && (await getAttachmentFileName(attachmentBytes))
    const message = { id, body, replyEmail, attachmentBytes, attachmentFileName }
    await storeSupportMessage(dependencies, principal, message)
    response.json({ id })
  })
}

/** Returns the text fields, and leaves the attachment in `request.file`. */
async function readMultipartBody(request: Request, response: Response): Promise<unknown> {
  if (exceedsContentLength(request, MAX_REQUEST_BYTES)) throw createAttachmentSizeError()
  const fields = await readBody(multipartParser, request, response).catch(throwUploadError)
  if (!fields) throw new ApiError('request_invalid', 'Expected Content-Type multipart/form-data')
  return fields
}

function createAttachmentSizeError(): ApiError {
  return new ApiError('attachment_too_large', `attachment exceeds ${MAX_ATTACHMENT_BYTES} bytes`)
}

// The parser writes only to memory, so the request is the cause of each of its errors.
function throwUploadError(error: Error): never {
  const { code, field = 'request' } = error as Partial<multer.MulterError>
  throw code === 'LIMIT_FILE_SIZE'
    ? createAttachmentSizeError()
    : new ApiError('request_invalid', `${field}: ${error.message}`)
}
