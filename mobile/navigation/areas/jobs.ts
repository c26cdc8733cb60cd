import type { Screens } from '../screens'

export type JobsParams = Record<never, never>

export const jobsScreens: Screens<JobsParams> = {}
