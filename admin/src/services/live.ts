import type {
  AdminLiveSession,
  AdminLiveSessionQuery,
  LiveHosts,
  LiveSessionInput,
  RecordingInput,
} from '@wlj/contract/live'
import { useQuery } from '@tanstack/react-query'
import { post, put } from './http'
import { record, usePages } from './queries'

export const sessions = '/admin/live-sessions'

export const useSessions = (filters: AdminLiveSessionQuery) => usePages<AdminLiveSession>(sessions, filters)
export const useHosts = () => useQuery(record<LiveHosts>('/admin/live-hosts'))

export const saveSession = (id: string | undefined, input: LiveSessionInput) =>
  id ? put(`${sessions}/${id}`, input) : post(sessions, input)
export const cancelSession = (id: string) => put(`${sessions}/${id}/cancellation`)
export const setRecording = (id: string, input: RecordingInput) => put(`${sessions}/${id}/recording`, input)
