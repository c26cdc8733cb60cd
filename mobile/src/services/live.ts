import { useQuery, useQueryClient } from '@tanstack/react-query'
import type {
  Attendance,
  Broadcast,
  HostedSessionPage,
  LiveSession,
  LiveSessionDetail,
  LiveSessionPage,
  LiveSessionQuery,
  SeatPage,
} from '@wlj/contract/live'
import { http } from './http'
import { usePages } from './pages'

const live = 'live-sessions'
const kept = { persist: true, paid: true }

export const useSessions = (when: LiveSessionQuery['when']) =>
  usePages([live, when], (cursor) => http.get<LiveSessionPage>('/live-sessions', { when, cursor }), kept)

export const useHostedSessions = () =>
  usePages(
    [live, 'hosted'],
    (cursor) => http.get<HostedSessionPage>('/expert/live-sessions', { cursor }),
    kept,
  )

/** Soonest first. They stay hers when she lapses. */
export const useSeats = () =>
  usePages([live, 'seats'], (cursor) => http.get<SeatPage>('/me/registrations', { cursor }), {
    persist: true,
  })

export const useSession = (id: string) =>
  useQuery({
    queryKey: [live, 'one', id],
    queryFn: () => http.get<LiveSessionDetail>(`/live-sessions/${id}`),
    staleTime: 0,
    meta: kept,
  })

export function useRefreshLive() {
  const client = useQueryClient()
  return () => client.invalidateQueries({ queryKey: [live] })
}

export const takeSeat = (id: string) => http.put<LiveSession>(`/live-sessions/${id}/registration`)
export const giveUpSeat = (id: string) => http.delete(`/live-sessions/${id}/registration`)
export const attend = (id: string) => http.post<Attendance>(`/live-sessions/${id}/attendance`)
export const startBroadcast = (id: string) => http.put<Broadcast>(`/expert/live-sessions/${id}/broadcast`)
export const endBroadcast = (id: string) => http.delete(`/expert/live-sessions/${id}/broadcast`)
