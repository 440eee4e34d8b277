import { createHmac } from 'node:crypto'

/** `purpose` separates the hash domains, so equal values in two tables cannot be correlated. */
export type KeyedHash = (purpose: string, value: string) => string

export function createKeyedHash(secret: string): KeyedHash {
  return (purpose, value) =>
    createHmac('sha256', secret).update(`${purpose}\0${value}`).digest('base64url')
}
