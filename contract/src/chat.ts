import { z } from 'zod'
import type { ErrorCode } from './errors'
import { Id, text } from './fields'
import type { SessionState } from './live'

export const chatLimits = { text: 500, perMinute: 20, history: 50 }

/** What a client sends. The server stamps the sender and the time, whatever the client says of them. */
export const ChatInput = z.object({
  type: z.literal('message'),
  /** A uuid of the sender's choosing, so that a message sent twice is posted once. Anything else is replaced. */
  id: Id.optional().catch(undefined),
  text: text(1, chatLimits.text),
})
export type ChatInput = z.infer<typeof ChatInput>

export interface ChatMessage {
  id: string
  userId: string
  name: string
  text: string
  at: string
}

/** What the server sends. */
export type ChatEvent =
  | ({ type: 'message' } & ChatMessage)
  | { type: 'history'; messages: ChatMessage[] }
  /** `streaming` is whether there is a picture to play yet. */
  | { type: 'session_state'; state: SessionState; streaming: boolean }
  | { type: 'error'; code: ErrorCode; message: string }
