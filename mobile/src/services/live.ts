import type { LiveSessionPage } from '@wlj/contract/live'
import type { PageQuery } from '@wlj/contract/pages'
import { http } from './http'

export const listLiveSessions = (query: PageQuery) => http.get<LiveSessionPage>('/live-sessions', query)
