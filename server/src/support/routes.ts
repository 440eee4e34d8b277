import { Router } from 'express'
import multer from 'multer'
import {
  ATTACHMENT_FIELD_NAME,
  MAX_ATTACHMENT_BYTES,
  supportRequestSchema,
} from '@smidge/core/api/support'
import { authenticateRequest } from '../auth/authenticate-request'
import type { Dependencies } from '../dependencies'
import { ApiError } from '../http/api-error'
import { parseInput, readBody } from '../http/request-input'
import { getAttachmentFileName } from './attachment'
import { storeSupportMessage } from './messages'

const multipartParser = multer({
  limits: { fileSize: MAX_ATTACHMENT_BYTES, files: 1, fields: 8, fieldSize: 32 * 1024 },
}).single(ATTACHMENT_FIELD_NAME)

export function createSupportRouter(dependencies: Dependencies): Router {
  return Router().post('/support', async (request, response) => {
    const { userId, email: accountEmail } = await authenticateRequest(dependencies, request)
    await dependencies.rateLimiter.consumePoint('supportRequestsPerAccount', userId)

    const fields = await readBody(multipartParser, request, response).catch(throwUploadError)
    if (!fields) throw new ApiError('request_invalid', 'Expected Content-Type multipart/form-data')
    const { id, body, email: replyEmail = accountEmail } = parseInput(supportRequestSchema, fields)
    if (!replyEmail)
      throw new ApiError('request_invalid', 'email: required for an anonymous account')

    const attachmentBytes = request.file?.buffer
    const attachmentFileName = attachmentBytes && (await getAttachmentFileName(attachmentBytes))
    const message = { id, userId, body, replyEmail, attachmentBytes, attachmentFileName }
    await storeSupportMessage(dependencies, message)
    response.json({ id })
  })
}

// The parser writes only to memory, so the request is the cause of each of its errors.
function throwUploadError(error: Error): never {
  const { code, field = 'request' } = error as Partial<multer.MulterError>
  throw code === 'LIMIT_FILE_SIZE'
    ? new ApiError('attachment_too_large', `attachment exceeds ${MAX_ATTACHMENT_BYTES} bytes`)
    : new ApiError('request_invalid', `${field}: ${error.message}`)
}
