import { z } from 'zod'
import { Instant, type Wire } from './fields'

export const FileKey = z.string().regex(/^\w[\w.-]{0,99}$/, 'Not a file key')

export const FileLink = z.object({ url: z.string(), expiresAt: Instant })
export type FileLink = Wire<typeof FileLink>
