import { Login } from '@wlj/contract/account'
import { LinkInput } from '@wlj/contract/admin/sign-in'
import { redeemLink } from '../../services/console/sign-in-links'
import type { Routes } from '../routes'

export const consoleSignInRoutes: Routes = (api, ctx) => {
  api.post(
    '/auth/link',
    {
      config: { access: 'public', limit: { name: 'sign-in', perMinute: 300 } },
      schema: { body: LinkInput, response: { 200: Login } },
    },
    ({ body }) => redeemLink(ctx, body.linkToken),
  )
}
