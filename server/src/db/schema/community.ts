import { postKinds, postStates } from '@wlj/contract/community'
import { reportTargets } from '@wlj/contract/moderation'
import { sql } from 'drizzle-orm'
import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core'
import { id, moment, textList } from '../columns'
import { ownerId, users } from './accounts'

/** A deleted post keeps its row, emptied, because it still counts towards her daily limit. */
export const posts = pgTable(
  'posts',
  {
    id: id(),
    userId: ownerId(),
    clientId: uuid(),
    kind: text({ enum: postKinds }).notNull(),
    text: text().notNull(),
    imageKeys: textList(),
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    state: text({ enum: postStates }).notNull().default('visible'),
    createdAt: moment().notNull(),
    editedAt: moment(),
  },
  (post) => [
    unique().on(post.userId, post.clientId),
    index().using('gin', post.imageKeys),
    index().on(post.userId, post.createdAt, post.id),
    index()
      .on(post.createdAt, post.id)
      .where(sql`${post.state} <> 'deleted'`),
  ],
)

const postId = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' })

export const comments = pgTable(
  'comments',
  {
    id: id(),
    postId: postId(),
    userId: ownerId(),
    clientId: uuid(),
    text: text().notNull(),
    createdAt: moment().notNull(),
    editedAt: moment(),
  },
  (comment) => [
    unique().on(comment.userId, comment.clientId),
    index().on(comment.postId, comment.createdAt, comment.id),
    index().on(comment.userId, comment.createdAt, comment.id),
  ],
)

export const likes = pgTable('likes', { postId: postId(), userId: ownerId() }, (like) => [
  primaryKey({ columns: [like.postId, like.userId] }),
  index().on(like.userId),
])

export const blocks = pgTable(
  'blocks',
  { blockerId: ownerId(), blockedId: ownerId(), createdAt: moment().notNull() },
  (block) => [
    primaryKey({ columns: [block.blockerId, block.blockedId] }),
    index().on(block.blockedId, block.blockerId),
  ],
)

/** Only the reports that still wait for an admin. */
export const reports = pgTable(
  'reports',
  {
    id: id(),
    targetType: text({ enum: reportTargets }).notNull(),
    targetId: uuid().notNull(),
    /** Null once she is erased. The report stays, or the post that it hid would never be reviewed. */
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: text().notNull(),
    createdAt: moment().notNull(),
  },
  (report) => [
    unique().on(report.targetId, report.reporterId),
    index().on(report.reporterId),
    index().on(report.createdAt, report.id),
    index().on(report.targetType, report.createdAt, report.id),
  ],
)
