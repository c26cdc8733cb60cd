import { sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Routes } from './routes'

export const healthRoutes: Routes = (api, { db }) => {
  api.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: z.object({ ok: z.boolean() }) } } },
    async () => {
      await db.execute(sql`select 1`)
      return { ok: true }
    },
  )
}
