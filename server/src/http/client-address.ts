import type { Request } from 'express'
import ipaddr from 'ipaddr.js'

/** Returns the client's IPv4 address or IPv6 /64 prefix: one subscriber controls a whole prefix. */
export function getClientKey({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown'
  const address = ipaddr.process(ip)
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString()
}
