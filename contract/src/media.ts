import { z } from 'zod'
import { Id, Instant, type Wire } from './fields'
import { gated, gatedPage, SearchQuery } from './pages'

export const mediaKinds = ['article', 'podcast', 'video'] as const

export const MediaItemPreview = z.object({
  id: Id,
  kind: z.enum(mediaKinds),
  title: z.string(),
  topic: z.string(),
  minutes: z.number(),
})
export type MediaItemPreview = Wire<typeof MediaItemPreview>

export const MediaItem = MediaItemPreview.extend({ publishedAt: Instant })
export type MediaItem = Wire<typeof MediaItem>

export const MediaItemPage = gatedPage(MediaItemPreview, MediaItem)
export type MediaItemPage = Wire<typeof MediaItemPage>

export const MediaQuery = SearchQuery.extend({ kind: z.enum(mediaKinds).optional() })
export type MediaQuery = z.infer<typeof MediaQuery>

export const MediaItemDetail = gated(
  MediaItemPreview,
  MediaItem.extend({ body: z.string().nullable(), mediaKey: z.string().nullable() }),
)
export type MediaItemDetail = Wire<typeof MediaItemDetail>

export const SavedMark = z.object({ saved: z.boolean() })
export type SavedMark = Wire<typeof SavedMark>
