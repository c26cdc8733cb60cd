import { z } from 'zod'
import { Id, Instant, type Wire } from './fields'
import { gatedPage } from './pages'

export const sessionStates = ['scheduled', 'live', 'ended', 'canceled'] as const

export const LiveSessionPreview = z.object({
  id: Id,
  title: z.string(),
  hostName: z.string(),
  topic: z.string(),
  startsAt: Instant,
  durationMin: z.number(),
  capacity: z.number(),
  seatsTaken: z.number(),
})
export type LiveSessionPreview = Wire<typeof LiveSessionPreview>

export const LiveSession = LiveSessionPreview.extend({ state: z.enum(sessionStates) })
export type LiveSession = Wire<typeof LiveSession>

export const LiveSessionPage = gatedPage(LiveSessionPreview, LiveSession)
export type LiveSessionPage = Wire<typeof LiveSessionPage>
