import type {
  AdminCourse,
  AdminCoursePage,
  AdminJob,
  AdminJobPage,
  AdminMediaItem,
  AdminMediaItemPage,
  CourseInput,
  JobInput,
  MediaItemInput,
} from '@wlj/contract/admin/catalogue'
import type { ImportResult } from '@wlj/contract/admin/job-import'
import type { Page } from '@wlj/contract/pages'
import { download, http } from './http'
import { resource } from './resource'

type RowOf<List extends Page<unknown>> = List['items'][number]

export const courses = resource<RowOf<AdminCoursePage>, AdminCourse, CourseInput>('/admin/courses')
export const jobs = resource<RowOf<AdminJobPage>, AdminJob, JobInput>('/admin/jobs')
export const mediaItems = resource<RowOf<AdminMediaItemPage>, AdminMediaItem, MediaItemInput>(
  '/admin/media-items',
)

export async function importJobs(file: Blob, dryRun: boolean) {
  const options = { params: { dryRun }, headers: { 'content-type': 'text/csv' }, timeout: 0 }
  return (await http.post<ImportResult>('/admin/jobs/import', file, options)).data
}

export const downloadTemplate = () => download('/admin/jobs/import/template.csv', 'jobs-template.csv')
