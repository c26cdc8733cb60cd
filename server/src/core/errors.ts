import type { ErrorCode } from '@wlj/contract/errors'

/** A request that the rules refuse. Its message is written for the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { field?: string; resetAt?: Date } = {},
  ) {
    super(message)
  }
}

export const invalidField = (field: string, problem: string) =>
  new Refusal('invalid_input', `${field}: ${problem}`, { field })

/** Returns the row, or refuses with "No such `what`". */
export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row == null) throw new Refusal('not_found', `No such ${what}.`)
  return row
}

/** Something that the operator must fix. A command prints the message and exits, with no stack. */
export class SetupError extends Error {}

export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error
}

export function describeError(error: unknown): string {
  const cause = rootCause(error)
  if (cause instanceof AggregateError) return describeError(cause.errors[0])
  return cause instanceof Error ? cause.message : String(cause)
}
