import { z } from 'zod'
import { Id, Instant, text, type Wire } from './fields'
import { gated, gatedPage, page, PageQuery } from './pages'
import { HOUR, MINUTE } from './time'

export const sessionStates = ['scheduled', 'live', 'ended', 'canceled'] as const
export type SessionState = (typeof sessionStates)[number]

export const isClosed = (state: SessionState) => state === 'ended' || state === 'canceled'

export const joinOpensEarly = 10 * MINUTE
/** How long a session may run past its planned end before it is ended for its host. */
export const longestOverrun = HOUR

export interface Timing {
  startsAt: Date | string
  durationMin: number
  state: SessionState
}

export function sessionTimes({ startsAt, durationMin }: Omit<Timing, 'state'>) {
  const start = new Date(startsAt).getTime()
  const end = start + durationMin * MINUTE
  return { opens: start - joinOpensEarly, start, end, cutOff: end + longestOverrun }
}

export type JoinWindow = 'early' | 'open' | 'over'

/**
 * The one rule for joining: the phone asks it with the device's time, and the server with its own.
 * Those `inside`, who joined in time or host it, can come back for as long as it overruns.
 */
export function joinWindow(session: Timing, now: Date, inside = false): JoinWindow {
  const { opens, end, cutOff } = sessionTimes(session)
  if (isClosed(session.state) || now.getTime() > (inside ? cutOff : end)) return 'over'
  return now.getTime() < opens ? 'early' : 'open'
}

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

/** A session at which she holds a seat. It stays hers when she lapses, so it has no paid field. */
export const Seat = LiveSessionPreview.extend({ state: z.enum(sessionStates) })
export type Seat = Wire<typeof Seat>

export const SeatPage = page(Seat)
export type SeatPage = Wire<typeof SeatPage>

const paidFields = { chatRoomId: Id, recordingKey: z.string().nullable() }

export const LiveSession = Seat.extend({
  ...paidFields,
  registered: z.boolean(),
  hosting: z.boolean(),
  /** Whether she hosts it or has joined it. */
  inside: z.boolean(),
})
export type LiveSession = Wire<typeof LiveSession>

export const LiveSessionQuery = PageQuery.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') })
export type LiveSessionQuery = z.infer<typeof LiveSessionQuery>

export const LiveSessionPage = gatedPage(LiveSessionPreview, LiveSession)
export type LiveSessionPage = Wire<typeof LiveSessionPage>

export const LiveSessionDetail = gated(LiveSessionPreview, LiveSession)
export type LiveSessionDetail = Wire<typeof LiveSessionDetail>

export const HostedSessionPage = page(LiveSession)
export type HostedSessionPage = Wire<typeof HostedSessionPage>

/** What joining gives her. The stream's address is hers alone. */
export const Attendance = z.object({ chatRoomId: Id, streamUrl: z.string() })
export type Attendance = Wire<typeof Attendance>

/** Where the host's encoder sends its playlist. */
export const Broadcast = z.object({ broadcastUrl: z.string() })
export type Broadcast = Wire<typeof Broadcast>

export const playlistName = 'index.m3u8'
export const segmentName = /^[\w-]{1,64}\.ts$/
export const SegmentParams = z.object({
  pass: z.string(),
  segment: z.string().regex(segmentName, 'Use up to 64 letters, digits, _ or -, then .ts'),
})

export const sessionLimits = { title: 150, topic: 40, durationMin: 480, capacity: 100_000 }

const wholeNumber = (max: number) =>
  z.int('Use a whole number').min(1, 'Use at least 1').max(max, `Use at most ${max}`)

export const LiveSessionInput = z.object({
  title: text(1, sessionLimits.title),
  topic: text(1, sessionLimits.topic),
  hostId: z.guid('Choose a host'),
  startsAt: z.iso
    .datetime({ offset: true, abort: true, message: 'Use a date and time with its zone' })
    .refine((moment) => moment.startsWith('20'), 'Use a year from 2000 to 2099'),
  durationMin: wholeNumber(sessionLimits.durationMin),
  capacity: wholeNumber(sessionLimits.capacity),
})
export type LiveSessionInput = z.infer<typeof LiveSessionInput>

/** The key of an uploaded video, or null to take the recording away. */
export const RecordingInput = z.object({ recordingKey: text(1, 200).nullable() })
export type RecordingInput = z.infer<typeof RecordingInput>

export const AdminLiveSession = Seat.extend({ ...paidFields, hostId: Id.nullable() })
export type AdminLiveSession = Wire<typeof AdminLiveSession>

export const AdminLiveSessionQuery = PageQuery.extend({
  when: z.enum(['upcoming', 'past', 'canceled']).default('upcoming'),
})
export type AdminLiveSessionQuery = z.infer<typeof AdminLiveSessionQuery>

export const AdminLiveSessionPage = page(AdminLiveSession)
export type AdminLiveSessionPage = Wire<typeof AdminLiveSessionPage>

/** The experts who can be given a session. */
export const LiveHosts = z.object({ items: z.array(z.object({ id: Id, displayName: z.string() })) })
export type LiveHosts = Wire<typeof LiveHosts>
