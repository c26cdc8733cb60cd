import type { MediaItemPage } from '@wlj/contract/media'
import type { PageQuery } from '@wlj/contract/pages'
import { http } from './http'

export const listMediaItems = (query: PageQuery) => http.get<MediaItemPage>('/media-items', query)
