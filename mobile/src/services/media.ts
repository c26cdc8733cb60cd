import type { MediaItemDetail, MediaItemPage, MediaQuery, SavedMark } from '@wlj/contract/media'
import { http } from './http'

export const listMediaItems = (query: MediaQuery) => http.get<MediaItemPage>('/media-items', query)
export const listSavedItems = (query: MediaQuery) => http.get<MediaItemPage>('/me/saved-items', query)
export const getMediaItem = (id: string) => http.get<MediaItemDetail>(`/media-items/${id}`)

const markOf = (id: string) => `/media-items/${id}/saved`
export const getSavedMark = (id: string) => http.get<SavedMark>(markOf(id))
export const setSaved = (id: string, saved: boolean) =>
  (saved ? http.put : http.delete)<SavedMark>(markOf(id))
