import { ApplicationScreen } from '@/components/features/jobs/ApplicationScreen'
import { ApplyScreen } from '@/components/features/jobs/ApplyScreen'
import { JobScreen } from '@/components/features/jobs/JobScreen'
import { MyApplicationsScreen } from '@/components/features/jobs/MyApplicationsScreen'
import type { Screens } from '../screens'

export type JobsParams = {
  Job: { id: string }
  Apply: { jobId: string; jobTitle: string }
  MyApplications: undefined
  Application: { jobId: string }
}

export const jobsScreens: Screens<JobsParams> = {
  Job: JobScreen,
  Apply: ApplyScreen,
  MyApplications: MyApplicationsScreen,
  Application: ApplicationScreen,
}
