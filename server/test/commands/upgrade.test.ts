import { PGlite } from '@electric-sql/pglite'
import { drizzle as onPostgres } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { drizzle as onPglite } from 'drizzle-orm/pglite'
import { cp, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import pg from 'pg'
import { expect, onTestFinished, test } from 'vitest'
import { paths } from '../../src/core/paths'
import { titlesAt } from '../catalogue/rows'
import { ownApp } from '../support/app'
import { clientOf } from '../support/client'
import { createDatabase, scratchFolder } from '../support/database'

/** How many migrations each release had. */
const releases = { '0.1.0': 3 }

/** In the columns of 0.1.0. Her course lies too deep in the list to be found without the search index. */
const storedRows = `
  insert into installation (mode, signing_key) values ('demo', 'key');
  insert into users (id, display_name, support_code, created_at) values (md5('her')::uuid, 'Zoë', 'CODE', now());
  insert into logins values (encode(sha256('her-token'), 'hex'), md5('her')::uuid, '2999-01-01');
  insert into subscriptions (user_id, purchase_token, product_id, store_state, expires_at, auto_renews, updated_at, answer_ticket)
    values (md5('her')::uuid, 'purchase', 'monthly', 'active', '2999-01-01', true, now(), 0);
  insert into courses (id, title, summary, category, level, minutes, published, created_at)
    select md5(n::text)::uuid, case n when 2100 then 'Café books' else 'Other' end, '', 'Money', 'beginner', 5, true,
      now() - n * interval '1 minute'
    from generate_series(1, 2100) n;
  insert into enrollments (user_id, course_id, completed_at, active_at)
    values (md5('her')::uuid, md5('2100')::uuid, now(), now())`

async function firstMigrations(count) {
  const folder = await scratchFolder()
  await cp(paths.migrations, folder, { recursive: true })
  const file = path.join(folder, 'meta/_journal.json')
  const journal = JSON.parse(await readFile(file, 'utf8'))
  await writeFile(file, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }))
  return { migrationsFolder: folder }
}

async function databaseLeftBy(migrations) {
  const { env, drop } = await createDatabase()
  onTestFinished(drop)
  env.DATA_DIR = await scratchFolder()
  if (env.DATABASE_URL) {
    const pool = new pg.Pool({ connectionString: env.DATABASE_URL })
    await migrate(onPostgres(pool), migrations)
    await pool.query(storedRows)
    await pool.end()
  } else {
    const client = await PGlite.create(path.join(env.DATA_DIR, 'database'))
    await migrate(onPglite(client), migrations)
    await client.exec(storedRows)
    await client.close()
  }
  return { env }
}

test.each(Object.entries(releases))('a database left by %s opens whole', async (_release, count) => {
  const app = await ownApp({ database: await databaseLeftBy(await firstMigrations(count)) })
  const her = clientOf(app.send, 'her-token')

  expect((await her.get('/me')).body.displayName).toBe('Zoë')
  expect((await her.get('/me/subscription')).body).toMatchObject({ access: true, productId: 'monthly' })
  expect(await titlesAt(her, '/courses?q=caf&category=money')).toEqual(['Café books'])
  expect((await her.get('/me/enrollments?state=completed')).body.items).toMatchObject([
    { course: { title: 'Café books' } },
  ])
})
