import { z } from 'zod'
import { Id, Instant, type Wire } from './fields'
import { gatedPage } from './pages'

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
