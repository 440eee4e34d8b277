import { fork, type ChildProcess } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import pg from 'pg'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { ApiClient } from '../../dev/server/api-client'
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/server/databases'
import { loadPersistentSecrets } from '../../dev/server/secrets'
import journal from '../migrations/meta/_journal.json'
import { countOutcomes, runInParallel } from './fixtures/requests'

const childProcesses: ChildProcess[] = []
let stateDirectory: string
let database: TemporaryDatabase
let connection: pg.Client
let replicaUrls: string[]

function startReplica() {
  const childProcess = fork(new URL('./fixtures/replica-process.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: database.url, STATE_DIRECTORY: stateDirectory },
  })
  childProcesses.push(childProcess)
  return new Promise<string>((resolve, reject) => {
    childProcess.once('message', resolve)
    childProcess.once('exit', (code) => reject(new Error(`Replica exited with code ${code}`)))
  })
}

beforeAll(async () => {
  stateDirectory = await mkdtemp(path.join(os.tmpdir(), 'smidge-replicas-'))
  await loadPersistentSecrets(stateDirectory)
  database = await createTemporaryDatabase()
  connection = new pg.Client(database.url)
  await connection.connect()
  replicaUrls = await runInParallel(2, startReplica)
})

afterAll(async () => {
  childProcesses.forEach((childProcess) => childProcess.kill('SIGKILL'))
  await connection.end()
  await database.drop()
  await rm(stateDirectory, { recursive: true })
})

describe('two server processes started together on an empty database', () => {
  it('apply each migration once', async () => {
    const { rowCount } = await connection.query('select from drizzle.__drizzle_migrations')

    expect(rowCount).toBe(journal.entries.length)
  })

  it('create exactly three sessions from twenty parallel starts by one free user', async () => {
    const { token } = await new ApiClient(replicaUrls[0]).createAnonymousClient()
    const clients = replicaUrls.map((url) => new ApiClient(url, token))
    const responses = await runInParallel(20, (index) => clients[index % 2].startSession())
    const { rows } = await connection.query('select state from coaching_sessions order by state')

    expect(countOutcomes(responses)).toEqual({ 200: 3, '402 quota_exhausted': 17 })
    expect(rows.map(({ state }) => state)).toEqual(['active', 'ended', 'ended'])
    expect((await clients[1].getEntitlement()).usedThisPeriod).toBe(3)
  })
})
