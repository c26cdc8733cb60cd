import { z } from 'zod'

/** Every refusal that the API can give, with its HTTP status. */
export const errorStatus = {
  invalid_input: 400,
  unauthenticated: 401,
  subscription_required: 403,
  forbidden: 403,
  account_suspended: 403,
  deletion_pending: 403,
  not_found: 404,
  conflict: 409,
  purchase_taken: 409,
  job_closed: 409,
  session_full: 409,
  session_closed: 409,
  session_not_open: 409,
  too_large: 413,
  unsupported_type: 415,
  range_invalid: 416,
  purchase_invalid: 422,
  rate_limited: 429,
  daily_limit: 429,
  internal: 500,
  store_unavailable: 503,
  unavailable: 503,
  storage_full: 507,
} as const

export type ErrorCode = keyof typeof errorStatus

export const ErrorBody = z.object({
  code: z.enum(Object.keys(errorStatus) as ErrorCode[]),
  message: z.string(),
  /** The input at fault, as a dotted path. */
  field: z.string().optional(),
  /** When a limit lifts. */
  resetAt: z.iso.datetime().optional(),
})
export type ErrorBody = z.infer<typeof ErrorBody>
