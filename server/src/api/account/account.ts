import { AppSettings, Login, Me, ProfileInput, SignInInput } from '@wlj/contract/account'
import { findUser, saveProfile, signIn } from '../../services/accounts/accounts'
import { endLogin } from '../../services/accounts/logins'
import { noContent, type Routes } from '../routes'

export const accountRoutes: Routes = (api, ctx) => {
  api.get(
    '/app-settings',
    { config: { access: 'public' }, schema: { response: { 200: AppSettings } } },
    () => ({
      demo: ctx.mode === 'demo',
      localStore: !ctx.settings.PLAY_PACKAGE_NAME,
      termsUrl: ctx.settings.TERMS_URL ?? null,
      privacyUrl: ctx.settings.PRIVACY_URL ?? null,
    }),
  )

  api.post(
    '/auth/google',
    {
      config: { access: 'public', limit: { name: 'sign-in', perMinute: 300 } },
      schema: { body: SignInInput, response: { 200: Login } },
    },
    ({ body }) => signIn(ctx, body.idToken),
  )

  api.delete(
    '/auth/login',
    { config: { access: 'account', evenIfClosed: true }, schema: { response: noContent } },
    async ({ viewer }, reply) => {
      await endLogin(ctx.db, viewer.loginHash)
      return reply.code(204).send()
    },
  )

  api.get(
    '/me',
    { config: { access: 'account', evenIfClosed: true }, schema: { response: { 200: Me } } },
    ({ viewer }) => findUser(ctx.db, viewer.userId),
  )

  api.put(
    '/me/profile',
    { config: { access: 'account' }, schema: { body: ProfileInput, response: { 200: Me } } },
    ({ viewer, body }) => saveProfile(ctx.db, viewer.userId, body),
  )
}
