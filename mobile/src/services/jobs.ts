import type {
  Application,
  ApplicationInput,
  ApplicationPage,
  JobDetail,
  JobPage,
  JobQuery,
  JobSkills,
  OwnApplication,
} from '@wlj/contract/jobs'
import type { PageQuery } from '@wlj/contract/pages'
import { http } from './http'

export const listJobs = (query: JobQuery) => http.get<JobPage>('/jobs', query)
export const listWantedSkills = () => http.get<JobSkills>('/job-skills')
export const getJob = (id: string) => http.get<JobDetail>(`/jobs/${id}`)

export const listApplications = (query: PageQuery) => http.get<ApplicationPage>('/me/applications', query)
export const getApplication = (jobId: string) => http.get<OwnApplication>(`/jobs/${jobId}/application`)
export const apply = (jobId: string, input: ApplicationInput) =>
  http.post<Application>(`/jobs/${jobId}/applications`, input)
export const withdrawApplication = (id: string) => http.put<Application>(`/applications/${id}/withdrawal`)
