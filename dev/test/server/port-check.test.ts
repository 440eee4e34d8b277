import { describe, expect, it } from 'vitest'
import { startHttpServer } from '@smidge/server/http/http-server'
import { assertPortIsFree } from '../../scripts/port-check'

const HOST = '127.0.0.1'

describe('assertPortIsFree', () => {
  it('rejects with the service and the port only while the port is in use', async () => {
    const { port, close } = await startHttpServer(() => {}, { port: 0, host: HOST })
    const pendingCheck = assertPortIsFree(port, HOST, 'API').finally(close)

    await expect(pendingCheck).rejects.toThrow(`API: port ${port} on ${HOST} is already in use`)
    await expect(assertPortIsFree(port, HOST, 'API')).resolves.toBeUndefined()
  })
})
