import pino from 'pino'
import { describeError, rootCause } from './errors'

export type Log = pino.Logger

/** Query errors repeat their parameters, which are tokens and members' words, so only the cause is kept. */
function withoutData(error: unknown) {
  const cause = rootCause(error) as Partial<NodeJS.ErrnoException> | undefined
  return { type: cause?.name, code: cause?.code, message: describeError(error), stack: cause?.stack }
}

export const createLog = (level: pino.LevelWithSilent, destination?: pino.DestinationStream): Log =>
  pino({ level, base: undefined, serializers: { err: withoutData } }, destination)
