import { z } from 'zod'

export const TOKEN_ALGORITHM = 'ES256'
export const TOKEN_ISSUER = 'smidge'
export const TOKEN_AUDIENCE = 'smidge-app'

/** `email` is absent from the token of an anonymous account. */
export const tokenClaimsSchema = z.object({ sub: z.string(), email: z.string().optional() })

export const anonymousAuthRequestSchema = z.object({ installationId: z.uuid() })
export const tokenResponseSchema = z.object({ token: z.string() })
export const keySetResponseSchema = z.object({ keys: z.array(z.looseObject({ kty: z.string() })) })

export type TokenClaims = z.infer<typeof tokenClaimsSchema>
