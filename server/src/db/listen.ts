import { SECOND } from '@wlj/contract/time'
import pg from 'pg'
import type { Log } from '../core/log'
import type { Listen } from './database'

/** LISTEN belongs to one connection, so each listener has its own, outside the pool, and remakes it when it drops. */
export const listenOn =
  (connectionString: string, log: Log): Listen =>
  async (channel, hear) => {
    let client: pg.Client
    let retry: NodeJS.Timeout | undefined
    let stopped = false

    async function connect() {
      const attempt = (client = new pg.Client({
        connectionString,
        application_name: `listening to ${channel}`,
        connectionTimeoutMillis: 5 * SECOND,
        keepAlive: true,
        keepAliveInitialDelayMillis: 10 * SECOND,
      }))
      attempt.on('notification', ({ payload }) => hear(payload ?? ''))
      attempt.once('end', () => {
        if (!stopped) retry = setTimeout(connect, SECOND / 2)
      })
      const giveUp = (err: unknown) => {
        if (!stopped) log.warn({ err, channel }, 'The listening connection was lost')
        void attempt.end()
      }
      attempt.on('error', giveUp)

      try {
        await attempt.connect()
        await attempt.query(`listen ${attempt.escapeIdentifier(channel)}`)
        hear(null)
      } catch (err) {
        giveUp(err)
      }
    }

    await connect()
    return async () => {
      stopped = true
      clearTimeout(retry)
      await client.end()
    }
  }
