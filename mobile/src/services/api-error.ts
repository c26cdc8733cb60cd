import { errorStatus, type ErrorBody, type ErrorCode } from '@wlj/contract/errors'

/** `offline`: no answer came. `abandoned`: we stopped waiting, as at sign-out. */
export type FailureCode = ErrorCode | 'offline' | 'abandoned'

export class ApiError extends Error {
  readonly code: FailureCode
  readonly field?: string
  readonly resetAt?: string

  constructor({ code, message, field, resetAt }: Omit<ErrorBody, 'code'> & { code: FailureCode }) {
    super(message)
    this.code = code
    this.field = field
    this.resetAt = resetAt
  }
}

export const failedWith = (error: unknown, ...codes: FailureCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code)

/** The server understood and said no, so the same call would fail again. */
export function isRefusal(error: unknown) {
  if (!(error instanceof ApiError)) return false
  const { code } = error
  return code !== 'offline' && code !== 'abandoned' && code !== 'rate_limited' && errorStatus[code] < 500
}
