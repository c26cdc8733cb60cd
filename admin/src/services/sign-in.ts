import type { Login, Me } from '@wlj/contract/account'
import { useQuery } from '@tanstack/react-query'
import { cell } from '@/lib/cell'
import { warn } from '@/lib/toast'
import { post, remove } from './http'
import { keepLogin, loginToken } from './login'
import { record } from './queries'

export const linkAttempt = cell<{ opening?: boolean; problem?: string }>({})

async function openLink() {
  const linkToken = new URLSearchParams(location.hash.slice(1)).get('link')
  if (!linkToken) return
  history.replaceState(history.state, '', location.pathname + location.search)
  linkAttempt.set({ opening: true })
  try {
    keepLogin((await post<Login>('/auth/link', { linkToken })).token)
    linkAttempt.set({})
  } catch (error) {
    const problem = (error as Error).message
    if (loginToken.get()) warn(problem)
    linkAttempt.set(loginToken.get() ? {} : { problem })
  }
}

/** A link pasted into an open tab changes only the fragment, and loads nothing. */
export function watchForLinks() {
  void openLink()
  window.addEventListener('hashchange', openLink)
}

export const useMe = () => useQuery(record<Me>('/me'))

export async function signOut() {
  await remove('/auth/login')
  keepLogin(null)
}
