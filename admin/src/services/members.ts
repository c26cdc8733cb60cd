import type { Role } from '@wlj/contract/account'
import type {
  HistoryEntry,
  HistoryQuery,
  Member,
  MemberDetail,
  MemberQuery,
  Rechecked,
} from '@wlj/contract/admin/members'
import type { GateOverview } from '@wlj/contract/admin/overview'
import { MINUTE } from '@wlj/contract/time'
import { useQuery } from '@tanstack/react-query'
import { post, put, remove } from './http'
import { record, usePages } from './queries'

const members = '/admin/members'

export const useOverview = () => useQuery({ ...record<GateOverview>('/admin/gate'), refetchInterval: MINUTE })

export const useMembers = (filters: MemberQuery) => usePages<Member>(members, filters)
export const useMember = (id: string) => useQuery(record<MemberDetail>(`${members}/${id}`))
export const useHistory = (id: string, filters: HistoryQuery) =>
  usePages<HistoryEntry>(`${members}/${id}/history`, filters)

export const recheck = (id: string) => post<Rechecked>(`${members}/${id}/recheck`)
export const movePurchase = (fromId: string, purchaseId: string, toMemberId: string) =>
  post(`${members}/${fromId}/purchases/${purchaseId}/move`, { toMemberId })
export const setRole = (id: string, role: Role) => put(`${members}/${id}/role`, { role })
export const setSuspended = (id: string, suspended: boolean) =>
  (suspended ? put : remove)(`${members}/${id}/suspension`)
