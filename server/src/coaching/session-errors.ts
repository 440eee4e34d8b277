import { ApiError } from '../http/api-error'

export function createSessionNotFoundError(sessionId: string): ApiError {
  return new ApiError('session_not_found', `This account has no session with id ${sessionId}`)
}

export function createSessionEndedError(sessionId: string): ApiError {
  return new ApiError('session_ended', `Session ${sessionId} has ended`)
}
