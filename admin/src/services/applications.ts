import type { AdminApplication, ApplicationStatusInput } from '@wlj/contract/admin/applications'
import { download, put } from './http'
import { usePages } from './queries'

export const useApplications = (jobId: string) =>
  usePages<AdminApplication>(`/admin/jobs/${jobId}/applications`)

export const setStatus = (id: string, input: ApplicationStatusInput) =>
  put(`/admin/applications/${id}/status`, input)

export const exportApplications = (job: { id: string; title: string }) =>
  download(`/admin/jobs/${job.id}/applications.csv`, `Applications - ${job.title}.csv`)
