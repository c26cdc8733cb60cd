import type { PostPage } from '@wlj/contract/community'
import type { PageQuery } from '@wlj/contract/pages'
import { http } from './http'

export const listPosts = (query: PageQuery) => http.get<PostPage>('/posts', query)
