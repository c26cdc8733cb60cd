import { Me } from '@wlj/contract/account'
import { requestDeletion } from '../../services/deletion/request'
import type { Routes } from '../routes'

export const deletionRoutes: Routes = (api, ctx) => {
  api.post(
    '/me/deletion',
    { config: { access: 'account', evenIfClosed: true }, schema: { response: { 200: Me } } },
    ({ viewer }) => requestDeletion(ctx, viewer.userId),
  )

  // The address that Google Play asks for: it works in any browser, without the app.
  api.get('/delete-account', { config: { access: 'public' }, schema: { hide: true } }, (_request, reply) =>
    reply.redirect('/app/delete-account'),
  )
}
