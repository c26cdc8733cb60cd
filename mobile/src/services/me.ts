import type { Me } from '@wlj/contract/account'
import { createContext, use } from 'react'

export const MeContext = createContext<Me | null>(null)

/** Who is signed in. No screen behind sign-in is drawn before this is known. */
export function useMe() {
  const me = use(MeContext)
  if (!me) throw new Error('useMe needs a signed-in screen')
  return me
}
