import type { JobPage } from '@wlj/contract/jobs'
import type { PageQuery } from '@wlj/contract/pages'
import { http } from './http'

export const listJobs = (query: PageQuery) => http.get<JobPage>('/jobs', query)
