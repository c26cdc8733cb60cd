import type { FileLink } from '@wlj/contract/files'
import { http } from './http'

/** A short-lived URL that plays the file for her. */
export const fetchFileUrl = async (key: string) =>
  (await http.get<FileLink>(`/media/${encodeURIComponent(key)}`)).url
