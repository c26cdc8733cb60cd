import type { ReportedItem, ReportedQuery } from '@wlj/contract/moderation'
import { post } from './http'
import { usePages } from './queries'

export const useReported = (filters: ReportedQuery) => usePages<ReportedItem>('/admin/reports', filters)

export const review = ({ targetType, id }: ReportedItem, decision: 'restore' | 'remove') =>
  post(`/admin/reports/${targetType}/${id}/${decision}`)
