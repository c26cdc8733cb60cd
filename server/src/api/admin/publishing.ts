import {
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
import { IdParams } from '@wlj/contract/fields'
import { SearchQuery } from '@wlj/contract/pages'
import type { z } from 'zod'
import type { Context } from '../../core/context'
import type { Database } from '../../db/database'
import { findWholeCourse, listAllCourses, saveCourse } from '../../services/publishing/courses'
import { findAnyJob, listAllJobs, saveJob } from '../../services/publishing/jobs'
import { findAnyMediaItem, listAllMediaItems, saveMediaItem } from '../../services/publishing/media-items'
import type { Routes } from '../routes'

interface Shelf<Input, Whole, Page> {
  schemas: { input: z.ZodType<Input>; whole: z.ZodType<Whole>; page: z.ZodType<Page> }
  list(ctx: Context, query: SearchQuery): Promise<NoInfer<Page>>
  find(db: Database, id: string): Promise<NoInfer<Whole>>
  save(ctx: Context, input: NoInfer<Input>, id?: string): Promise<NoInfer<Whole>>
}

const config = { access: 'admin' } as const

/** Room for a course with all of its lessons' text. */
const bodyLimit = 5 * 1024 * 1024

export const publishingRoutes: Routes = (api, ctx) => {
  function shelve<Input, Whole, Page>(
    path: string,
    { schemas, list, find, save }: Shelf<Input, Whole, Page>,
  ) {
    const { input: body, whole, page }: Record<keyof typeof schemas, z.ZodType> = schemas
    const one = { params: IdParams, response: { 200: whole } }

    api.get(path, { config, schema: { querystring: SearchQuery, response: { 200: page } } }, ({ query }) =>
      list(ctx, query),
    )
    api.get(`${path}/:id`, { config, schema: one }, ({ params }) => find(ctx.db, params.id))
    api.post(
      path,
      { config, bodyLimit, schema: { body, response: { 201: whole } } },
      async (request, reply) => reply.code(201).send(await save(ctx, request.body as Input)),
    )
    api.put(`${path}/:id`, { config, bodyLimit, schema: { ...one, body } }, (request) =>
      save(ctx, request.body as Input, request.params.id),
    )
  }

  shelve('/admin/courses', {
    schemas: { input: CourseInput, whole: AdminCourse, page: AdminCoursePage },
    list: listAllCourses,
    find: findWholeCourse,
    save: saveCourse,
  })
  shelve('/admin/jobs', {
    schemas: { input: JobInput, whole: AdminJob, page: AdminJobPage },
    list: listAllJobs,
    find: findAnyJob,
    save: saveJob,
  })
  shelve('/admin/media-items', {
    schemas: { input: MediaItemInput, whole: AdminMediaItem, page: AdminMediaItemPage },
    list: listAllMediaItems,
    find: findAnyMediaItem,
    save: saveMediaItem,
  })
}
