import { joinWindow } from '@wlj/contract/live'
import { SECOND } from '@wlj/contract/time'
import { eq } from 'drizzle-orm'
import type { Context } from '../../../core/context'
import { only } from '../../../db/database'
import { liveSessions } from '../../../db/schema/live'
import { readDoor } from '../attendance'
import { encode, type Guest } from './guest'
import { historyUpTo, messagesBetween } from './messages'

export const roundInterval = 20 * SECOND

/**
 * One session's guests on this server. A notification carries no message: it makes the room read
 * what follows its position in the table. So a lost or repeated one loses and repeats nothing.
 */
export class Room {
  private readonly guests = new Set<Guest>()
  /** Those who have not had the history yet. */
  private readonly arriving = new Set<Guest>()
  private position?: number
  private lastState?: Buffer
  private reading = false
  private behind = false
  private readonly rounds = setInterval(() => this.makeRound(), roundInterval).unref()

  constructor(
    private readonly ctx: Context,
    private readonly sessionId: string,
  ) {}

  get everyone() {
    return [...this.guests, ...this.arriving]
  }

  get empty() {
    return this.guests.size + this.arriving.size === 0
  }

  add(guest: Guest) {
    this.arriving.add(guest)
    void this.catchUp()
  }

  remove(guest: Guest) {
    this.guests.delete(guest)
    this.arriving.delete(guest)
    if (this.empty) clearInterval(this.rounds)
  }

  /** One read at a time; calls that come during it make one more. */
  async catchUp() {
    this.behind = true
    if (this.reading) return
    this.reading = true
    while (this.behind && !this.empty) {
      this.behind = false
      try {
        await this.deliver()
      } catch (err) {
        this.ctx.log.warn({ err }, 'A chat room could not be read')
        setTimeout(() => void this.catchUp(), SECOND).unref()
        break
      }
    }
    this.reading = false
  }

  /** Closes the sockets of those who have lost their login, their subscription or their seat. */
  async recheck(guests = this.everyone) {
    if (guests.length === 0) return
    try {
      const userIds = guests.map((guest) => guest.userId)
      const { check } = await readDoor(this.ctx, eq(liveSessions.id, this.sessionId), userIds)
      await Promise.allSettled(guests.map((guest) => guest.readmit(check)))
    } catch (err) {
      this.ctx.log.warn({ err }, 'The guests of a chat room could not be checked')
    }
  }

  /** For what no notification tells of: a subscription that runs out, a dead phone, a deaf listener. */
  private makeRound() {
    for (const guest of this.everyone) guest.ping()
    void this.catchUp().then(() => this.recheck())
  }

  private async deliver() {
    const { db, clock } = this.ctx
    const newcomers = [...this.arriving]
    const session = only(await db.select().from(liveSessions).where(eq(liveSessions.id, this.sessionId)))
    const newest = session.chatPosition

    if (this.position !== undefined && newest > this.position && this.guests.size > 0) {
      for (const message of await messagesBetween(db, this.sessionId, this.position, newest)) {
        this.tell(encode({ type: 'message', ...message }))
      }
    }
    this.position = newest

    const state = encode({ type: 'session_state', state: session.state, streaming: session.streaming })
    if (!this.lastState?.equals(state)) this.tell(state)
    this.lastState = state

    if (newcomers.length > 0) {
      const history = encode({ type: 'history', messages: await historyUpTo(db, this.sessionId, newest) })
      for (const guest of newcomers.filter((stillHere) => this.arriving.delete(stillHere))) {
        guest.send(history)
        guest.send(state)
        this.guests.add(guest)
      }
    }

    if (joinWindow(session, clock.now(), true) !== 'open') await this.recheck()
  }

  private tell(event: Buffer) {
    for (const guest of this.guests) guest.send(event)
  }
}
