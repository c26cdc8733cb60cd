/** `abandoned` is a pending payment that never came. */
export const storeStates = [
  'pending',
  'abandoned',
  'active',
  'canceled',
  'grace',
  'on_hold',
  'paused',
  'expired',
] as const
export type StoreState = (typeof storeStates)[number]

export const checkTriggers = [
  'verify',
  'refresh',
  'expiry',
  'daily',
  'refund',
  'retry',
  'acknowledge',
  'admin',
  'deletion',
] as const
export type CheckTrigger = (typeof checkTriggers)[number]

export const checkOutcomes = [
  'changed',
  'unchanged',
  /** A later question had been answered first. */
  'outdated',
  'acknowledged',
  'taken',
  'moved',
  'invalid',
  'gone',
  'unknown_state',
  'misconfigured',
  'over_quota',
  'unreachable',
] as const
export type CheckOutcome = (typeof checkOutcomes)[number]
