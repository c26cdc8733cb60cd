import type { Login } from '@wlj/contract/account'
import { create } from 'zustand'
import { createSignal } from '@/src/lib/signal'
import { secrets } from '@/src/platform/secrets'
import { openAccountStorage, wipeAccountStorage, type Storage } from '@/src/platform/storage'

export type ActiveLogin = Login & {
  /** Hers alone, and wiped at sign-out. */
  storage: Storage
  /** Aborted at sign-out, which ends every request made in her name. */
  lifetime: AbortController
}

export const useLogin = create<{ loaded: boolean; login: ActiveLogin | null }>(() => ({
  loaded: false,
  login: null,
}))

const secretKey = 'login'
const signedOut = createSignal()

/** For what lives outside her storage and her screens, such as files, reminders and a playing podcast. */
export const onSignOut = signedOut.listen

/** For code that runs only while someone is signed in. */
export function currentLogin() {
  const { login } = useLogin.getState()
  if (!login) throw new Error('Nobody is signed in')
  return login
}

async function activate(login: Login | null) {
  // Finishes any sign-out that was cut short.
  await wipeAccountStorage({ except: login?.userId })
  const lifetime = new AbortController()
  useLogin.setState({
    loaded: true,
    login: login && { ...login, lifetime, storage: openAccountStorage(login.userId, lifetime.signal) },
  })
}

export async function loadLogin() {
  // A keystore that was reset cannot be read; she signs in again.
  const saved = await secrets.get(secretKey).catch(() => null)
  await activate(saved === null ? null : JSON.parse(saved))
}

export async function beginLogin(login: Login) {
  await secrets.set(secretKey, JSON.stringify(login))
  await activate(login)
}

/** Forgets her on this phone. `signOut` tells the server as well. */
export async function endLogin() {
  useLogin.getState().login?.lifetime.abort()
  useLogin.setState({ login: null })
  signedOut.emit()
  await Promise.all([secrets.remove(secretKey), wipeAccountStorage()])
}
