import type { BlockedPage } from '@wlj/contract/community'
import type { Report, ReportInput } from '@wlj/contract/moderation'
import type { PageQuery } from '@wlj/contract/pages'
import { http } from './http'

export const sendReport = (report: ReportInput) => http.post<Report>('/reports', report)

export const listBlocked = (query: PageQuery) => http.get<BlockedPage>('/me/blocks', query)
export const block = (userId: string) => http.put(`/me/blocks/${userId}`)
export const unblock = (userId: string) => http.delete(`/me/blocks/${userId}`)
