import { randomUUID } from 'node:crypto'
import { cp, mkdtemp } from 'node:fs/promises'
import path from 'node:path'
import pg from 'pg'
import { inject } from 'vitest'

const server = process.env.TEST_DATABASE_URL

/** PGlite has one connection, which hides races and allows no second server. */
export const onPostgres = Boolean(server)

export const scratchFolder = () => mkdtemp(path.join(inject('scratch'), 'data-'))

async function administer(statement) {
  const client = new pg.Client(server)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** An empty database and data folder, as the environment variables that name them. */
export async function createDatabase() {
  const DATA_DIR = await scratchFolder()
  if (!server) {
    await cp(path.join(inject('scratch'), 'template'), DATA_DIR, { recursive: true })
    return { env: { DATA_DIR }, drop: async () => {} }
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await administer(`create database ${name}`)
  const url = new URL(server)
  url.pathname = name
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    drop: () => administer(`drop database ${name} with (force)`),
  }
}
