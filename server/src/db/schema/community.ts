import { postKinds, postStates, reportTargets } from '@wlj/contract/community'
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { id, moment, textList } from '../columns'
import { ownerId } from './accounts'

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
    index().on(post.createdAt, post.id),
  ],
)

export const comments = pgTable(
  'comments',
  {
    id: id(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    userId: ownerId(),
    text: text().notNull(),
    createdAt: moment().notNull(),
    editedAt: moment(),
  },
  (comment) => [index().on(comment.postId, comment.createdAt, comment.id), index().on(comment.userId)],
)

export const reports = pgTable(
  'reports',
  {
    id: id(),
    targetType: text({ enum: reportTargets }).notNull(),
    targetId: uuid().notNull(),
    reporterId: ownerId(),
    reason: text().notNull(),
    createdAt: moment().notNull(),
  },
  (report) => [
    unique().on(report.targetType, report.targetId, report.reporterId),
    index().on(report.reporterId),
  ],
)
