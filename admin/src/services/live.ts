import type { AdminLiveSession, LiveHosts, LiveSessionInput, RecordingInput } from '@wlj/contract/live'
import { useQuery } from '@tanstack/react-query'
import { put } from './http'
import { record } from './queries'
import { resource } from './resource'

const path = '/admin/live-sessions'

export const sessions = resource<AdminLiveSession, AdminLiveSession, LiveSessionInput>(path)
export const useHosts = () => useQuery(record<LiveHosts>('/admin/live-hosts'))
export const cancelSession = (id: string) => put(`${path}/${id}/cancellation`)
export const setRecording = (id: string, input: RecordingInput) => put(`${path}/${id}/recording`, input)
