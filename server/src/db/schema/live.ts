import { sessionStates } from '@wlj/contract/live'
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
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
  },
  (session) => [index().on(session.startsAt, session.id), index().on(session.hostId)],
)

export const registrations = pgTable(
  'registrations',
  {
    sessionId: uuid()
      .notNull()
      .references(() => liveSessions.id, { onDelete: 'cascade' }),
    userId: ownerId(),
    createdAt: moment().notNull(),
  },
  (seat) => [primaryKey({ columns: [seat.sessionId, seat.userId] }), index().on(seat.userId)],
)
