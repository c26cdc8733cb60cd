import { sessionStates } from '@wlj/contract/live'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { id, moment } from '../columns'
import { ownerId, users } from './accounts'

export const liveSessions = pgTable(
  'live_sessions',
  {
    id: id(),
    /** Null once the host's account is erased. */
    hostId: uuid().references(() => users.id, { onDelete: 'set null' }),
    title: text().notNull(),
    topic: text().notNull(),
    startsAt: moment().notNull(),
    durationMin: integer().notNull(),
    capacity: integer().notNull(),
    seatsTaken: integer().notNull().default(0),
    recordingKey: text(),
    chatRoomId: uuid().notNull().unique().defaultRandom(),
    state: text({ enum: sessionStates }).notNull().default('scheduled'),
    /** Whether the host's encoder has sent enough to play. */
    streaming: boolean().notNull().default(false),
    /** The position of the newest chat message. */
    chatPosition: integer().notNull().default(0),
  },
  (session) => [
    index('live_sessions_upcoming')
      .on(session.startsAt, session.id)
      .where(sql`state in ('scheduled', 'live')`),
    index().on(session.state, session.startsAt, session.id),
    index().on(session.recordingKey),
    index().on(session.hostId, session.state),
  ],
)
export type Session = typeof liveSessions.$inferSelect

const sessionId = () =>
  uuid()
    .notNull()
    .references(() => liveSessions.id, { onDelete: 'cascade' })

export const registrations = pgTable(
  'registrations',
  { sessionId: sessionId(), userId: ownerId(), createdAt: moment().notNull(), joinedAt: moment() },
  (seat) => [primaryKey({ columns: [seat.sessionId, seat.userId] }), index().on(seat.userId)],
)

/** Kept only until their session is over. */
export const chatMessages = pgTable(
  'chat_messages',
  {
    id: id(),
    sessionId: sessionId(),
    /** Counts up within a session in the order of commit, so that a reader can ask for all that follow one. */
    position: integer().notNull(),
    userId: ownerId(),
    text: text().notNull(),
    createdAt: moment().notNull(),
  },
  (message) => [uniqueIndex().on(message.sessionId, message.position), index().on(message.userId)],
)
