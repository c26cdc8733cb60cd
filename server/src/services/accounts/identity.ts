import type { Role } from '@wlj/contract/account'

export interface Identity {
  /** Identifies her for good; an email address can change hands. */
  subject: string
  email: string | null
  name: string | null
  /** The role of a new account. Only the demo's stand-in names one. */
  role?: Role
}

export interface IdentityProvider {
  /** Refuses a token that does not prove who she is. */
  identify(idToken: string): Promise<Identity>
}
