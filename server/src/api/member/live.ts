import { LiveSessionPage } from '@wlj/contract/live'
import { PageQuery } from '@wlj/contract/pages'
import { listSessions } from '../../services/live/sessions'
import type { Routes } from '../routes'

export const liveRoutes: Routes = (api, ctx) => {
  api.get(
    '/live-sessions',
    { config: { access: 'preview' }, schema: { querystring: PageQuery, response: { 200: LiveSessionPage } } },
    async ({ query, locked }) => ({ ...(await listSessions(ctx, query)), locked }),
  )
}
