import { cell } from '@/lib/cell'

const storageKey = 'console-login'

export const loginToken = cell(localStorage.getItem(storageKey))

export function keepLogin(token: string | null) {
  if (token) localStorage.setItem(storageKey, token)
  else localStorage.removeItem(storageKey)
  loginToken.set(token)
}

// Signing in or out in one tab does so in all.
window.addEventListener('storage', ({ key, newValue }) => key === storageKey && loginToken.set(newValue))
