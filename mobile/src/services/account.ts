import { queryOptions } from '@tanstack/react-query'
import type { AppSettings, Login, Me, ProfileInput } from '@wlj/contract/account'
import { beginLogin, currentLogin, endLogin } from '@/src/stores/login'
import { client, http } from './http'

export const appSettingsQuery = queryOptions({
  queryKey: ['app-settings'],
  queryFn: () => http.get<AppSettings>('/app-settings'),
  meta: { persist: true },
})

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: () => http.get<Me>('/me'),
  meta: { persist: true },
})

export const saveProfile = (profile: ProfileInput) => http.put<Me>('/me/profile', profile)

export const signIn = async (idToken: string) =>
  beginLogin(await http.post<Login>('/auth/google', { idToken }))

/** The phone forgets her at once, also offline; a login that could not be revoked lapses by itself. */
export async function signOut() {
  const headers = { Authorization: `Bearer ${currentLogin().token}` }
  client.delete('/auth/login', { headers }).catch(() => undefined)
  await endLogin()
}

/** The server ends all her logins, so only the phone is left to wipe. */
export async function requestDeletion() {
  const me = await http.post<Me>('/me/deletion')
  await endLogin()
  return me
}
