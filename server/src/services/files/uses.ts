import { and, desc, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import { posts } from '../../db/schema/community'
import { files } from '../../db/schema/files'
import { courses, lessons } from '../../db/schema/learn'
import { liveSessions } from '../../db/schema/live'
import { mediaItems } from '../../db/schema/media'

interface Use {
  /** An indexed column that holds a key, or a list of keys. */
  column: PgColumn
  /** Whether members may see the row. */
  visible?: SQL
  minutes?: PgColumn
}

const inPublishedCourse = sql`(select ${courses.published} from ${courses} where ${eq(courses.id, lessons.courseId)})`

/** Everything that holds files. A file that none of them holds is removed. */
const uses: Use[] = [
  { column: lessons.mediaKey, visible: inPublishedCourse, minutes: lessons.minutes },
  { column: mediaItems.mediaKey, visible: isNotNull(mediaItems.publishedAt), minutes: mediaItems.minutes },
  { column: liveSessions.recordingKey, minutes: liveSessions.durationMin },
  { column: posts.imageKeys, visible: eq(posts.state, 'visible') },
]

const holds = ({ column }: Use, key: SQLWrapper) =>
  column.dataType === 'array' ? sql`${column} @> array[${key}]` : eq(column, key)

/** For a query on `files`. */
export const isUsed = sql`(${sql.join(
  uses.map((use) => sql`exists (select from ${use.column.table} where ${holds(use, files.key)})`),
  sql` or `,
)})`

/** For a query on `files`: the length of the longest visible thing that uses it, or null if there is none. */
export const visibleMinutes = sql<number | null>`greatest(${sql.join(
  uses.map(
    (use) => sql`(select ${use.minutes ?? sql`0`} from ${use.column.table}
      where ${and(holds(use, files.key), use.visible)} ${use.minutes && sql`order by ${desc(use.minutes)}`} limit 1)`,
  ),
  sql`, `,
)})`
