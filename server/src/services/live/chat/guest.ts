import { ChatInput, type ChatEvent } from '@wlj/contract/chat'
import { errorStatus } from '@wlj/contract/errors'
import type { WebSocket } from 'ws'
import type { Context } from '../../../core/context'
import { invalidField, Refusal } from '../../../core/errors'
import { admit } from '../../../gate/admit'
import type { Viewer } from '../../../gate/viewers'
import { postMessage } from './messages'

/** More than the longest history. A client further behind than this is dropped, and reads that when it returns. */
const mostUnsentBytes = 256 * 1024
const mostUnansweredFrames = 40

export const encode = (event: ChatEvent) => Buffer.from(JSON.stringify(event))

function readInput(frame: string) {
  let json: unknown
  try {
    json = JSON.parse(frame)
  } catch {
    throw invalidField('message', 'Send JSON')
  }
  const { data, error } = ChatInput.safeParse(json)
  if (data) return data
  throw invalidField(error.issues[0]?.path.join('.') || 'message', error.issues[0]?.message ?? 'Not valid')
}

/** One open socket. What it can queue, in either direction, is bounded. */
export class Guest {
  readonly userId: string
  private readonly loginHash: string
  private turn = Promise.resolve()
  private unanswered = 0
  private answeredPing = true
  /** Remembered, so that a client that ignores the limit costs no more queries. */
  private limit?: Refusal

  constructor(
    private readonly ctx: Context,
    private readonly socket: WebSocket,
    private readonly sessionId: string,
    viewer: Viewer,
  ) {
    this.userId = viewer.userId
    this.loginHash = viewer.loginHash
    socket.on('message', (frame) => this.queue(frame.toString()))
    socket.on('pong', () => (this.answeredPing = true))
    // Each of her pings queues a pong.
    socket.on('ping', () => this.dropIfBehind())
  }

  private get open() {
    return this.socket.readyState === this.socket.OPEN
  }

  send(event: Buffer) {
    if (!this.open) return
    this.socket.send(event, { binary: false })
    this.dropIfBehind()
  }

  /** The close code is 4000 plus the refusal's HTTP status, and the reason is its code. */
  refuse({ code }: Refusal) {
    this.socket.close(4000 + errorStatus[code], code)
  }

  /** A phone that lost its signal says no goodbye. */
  ping() {
    if (!this.answeredPing) return this.socket.terminate()
    this.answeredPing = false
    this.socket.ping()
  }

  /** Closes the socket if the gate, or `alsoCheck`, now refuses her. A database fault closes nothing. */
  async readmit(alsoCheck?: (userId: string) => void) {
    try {
      await admit(this.ctx, this.loginHash, 'paid')
      alsoCheck?.(this.userId)
    } catch (error) {
      if (error instanceof Refusal) this.refuse(error)
      throw error
    }
  }

  private dropIfBehind() {
    if (this.socket.bufferedAmount > mostUnsentBytes) this.socket.terminate()
  }

  /** One at a time, so that her messages keep their order. */
  private queue(frame: string) {
    if (!this.open) return
    if (++this.unanswered > mostUnansweredFrames) return this.refuse(new Refusal('rate_limited', 'Too fast.'))
    this.turn = this.turn
      .then(() => this.post(frame))
      .catch((error: unknown) => this.answer(error))
      .finally(() => this.unanswered--)
  }

  private async post(frame: string) {
    const input = readInput(frame)
    if (this.limit?.details.resetAt && this.limit.details.resetAt > this.ctx.clock.now()) throw this.limit
    await this.readmit()
    await postMessage(this.ctx, this.sessionId, this.userId, input)
  }

  private answer(err: unknown) {
    if (!(err instanceof Refusal)) this.ctx.log.error({ err }, 'A chat message was not saved')
    const refusal = err instanceof Refusal ? err : new Refusal('unavailable', 'That was not sent. Try again.')
    if (refusal.code === 'rate_limited') this.limit = refusal
    this.send(encode({ type: 'error', code: refusal.code, message: refusal.message }))
  }
}
