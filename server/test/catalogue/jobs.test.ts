import { DAY, HOUR } from '@wlj/contract/time'
import { eq } from 'drizzle-orm'
import { beforeAll, describe, expect, test } from 'vitest'
import { applications, jobs } from '../../src/db/schema/jobs'
import { idsIn, ok, refusalOf } from '../community/doings'
import { useApp } from '../support/app'
import { onPostgres } from '../support/database'
import { addJob, anApplication, titlesAt } from './rows'

describe('finding jobs', () => {
  const app = useApp()
  let visitor
  beforeAll(async () => {
    visitor = await app.signIn()
    await addJob(app, { title: 'Analyst', type: 'full_time', flexible: false, skills: ['SQL', 'Excel'] })
    await addJob(app, { title: 'Bookkeeper', mode: 'hybrid', skills: ['excel'] })
    await addJob(app, { title: 'Coder', skills: ['C++', 'Excel'] })
    await addJob(app, { title: 'Developer', mode: 'onsite', skills: ['C#'] })
    await addJob(app, { title: 'Closed', open: false, skills: ['SQL', 'Fax'] })
    await addJob(app, { title: 'Passed', deadline: '2001-01-01', skills: ['SQL', 'Fax'] })
  })

  test.each([
    ['', ['Analyst', 'Bookkeeper', 'Coder', 'Developer']],
    ['mode=remote', ['Analyst', 'Coder']],
    ['type=full_time', ['Analyst']],
    ['flexible=false', ['Analyst']],
    ['flexible=true&mode=remote', ['Coder']],
    ['skill=EXCEL', ['Analyst', 'Bookkeeper', 'Coder']],
    ['skill=C%23', ['Developer']],
    ['skill=sql&skill=C%2B%2B', ['Analyst', 'Coder']],
    ['skill=sql&skill=C%23&mode=onsite', ['Developer']],
    ['q=book&skill=Excel', ['Bookkeeper']],
    ['q=acme', []],
    ["q='&skill='", []],
    [`q=${encodeURIComponent('&|!😀')}`, []],
  ])('?%s', async (query, titles) =>
    expect((await titlesAt(visitor, `/jobs?${query}`)).toSorted()).toEqual(titles),
  )

  test('the skills offered are those of open jobs, most wanted first', async () => {
    expect(await ok(visitor.get('/job-skills'))).toEqual({ skills: ['Excel', 'C#', 'C++', 'SQL'] })
  })
})

describe('applying', () => {
  const app = useApp()
  const apply = (her, job, fields = {}) => her.post(`/jobs/${job.id}/applications`, anApplication(fields))
  const withdraw = (her, { id }) => her.put(`/applications/${id}/withdrawal`)
  const recordsOf = (job) => app.db().select().from(applications).where(eq(applications.jobId, job.id))

  test('a second application returns the first, even after the job has closed', async () => {
    const her = await app.member({ displayName: 'Zoë', skills: ['SQL'] })
    const job = await addJob(app)
    const first = await ok(apply(her, job, { cvUrl: '', portfolioUrl: ' https://example.test/work ' }))
    expect(first).toMatchObject({
      status: 'submitted',
      cvUrl: null,
      portfolioUrl: 'https://example.test/work',
    })

    expect(await ok(apply(her, job, { coverNote: 'Other words' }))).toEqual(first)
    await app.db().update(jobs).set({ open: false }).where(eq(jobs.id, job.id))
    expect(await ok(apply(her, job))).toEqual(first)
    expect(refusalOf(await apply(await app.member(), job))).toEqual([409, 'job_closed'])
    expect(await recordsOf(job)).toMatchObject([{ profile: { displayName: 'Zoë', skills: ['SQL'] } }])
  })

  test('a deadline passes when its date has ended at UTC-12', async () => {
    const deadline = app.clock.in(DAY).toISOString().slice(0, 10)
    const job = await addJob(app, { deadline })
    const [early, late] = [await app.member(), await app.member()]
    const seen = async () => [
      (await ok(late.get(`/jobs/${job.id}`))).accepting,
      (await idsIn(late, '/jobs')).includes(job.id),
    ]

    app.clock.advance(Date.parse(deadline) + 36 * HOUR - 1 - app.clock.now().getTime())
    await ok(apply(early, job))
    expect(await seen()).toEqual([true, true])
    app.clock.advance(1)
    expect(refusalOf(await apply(late, job))).toEqual([409, 'job_closed'])
    expect(await seen()).toEqual([false, false])

    await app.runTask('expired-jobs')
    expect(await seen()).toEqual([false, false])
    await (await app.signIn('admin')).put(`/admin/jobs/${job.id}`, { ...job, deadline: '2099-01-01' })
    expect(await seen()).toEqual([true, true])
  })

  test.each([
    ['coverNote', 'é'.repeat(2001)],
    ['coverNote', '  '],
    ['cvUrl', 'http://example.test/cv'],
    ['portfolioUrl', 'javascript:alert(1)'],
    ['replyEmail', 'nobody'],
  ])('a bad %s is refused by name, and does not use up her application', async (field, value) => {
    const [her, job] = [await app.member(), await addJob(app)]
    expect(await apply(her, job, { [field]: value })).toMatchObject({ status: 400, body: { field } })
    await ok(apply(her, job, { coverNote: '😀'.repeat(2000) }))
  })

  test('only she can withdraw, and a withdrawn application is not reopened', async () => {
    const [her, another, job] = [await app.member(), await app.member(), await addJob(app)]
    const application = await ok(apply(her, job))
    expect(refusalOf(await withdraw(another, application))).toEqual([404, 'not_found'])
    expect(await ok(another.get(`/jobs/${job.id}/application`))).toEqual({ application: null })
    expect(await idsIn(another, '/me/applications')).toEqual([])

    for (const call of [
      () => withdraw(her, application),
      () => withdraw(her, application),
      () => apply(her, job),
    ])
      expect(await ok(call())).toMatchObject({ id: application.id, status: 'withdrawn' })
  })

  test('withdrawing does not overwrite a decision', async () => {
    const [her, job] = [await app.member(), await addJob(app)]
    const application = await ok(apply(her, job))
    await app.db().update(applications).set({ status: 'hired' }).where(eq(applications.jobId, job.id))
    expect(refusalOf(await withdraw(her, application))).toEqual([409, 'conflict'])
    expect(await recordsOf(job)).toMatchObject([{ status: 'hired' }])
  })

  test('a lapsed member keeps her applications and can withdraw', async () => {
    const her = await app.member()
    const application = await ok(apply(her, await addJob(app)))
    expect((await ok(her.get('/me/applications'))).items).toEqual([{ ...application, company: 'Acme' }])
    await her.manage('expire')
    expect((await ok(her.get('/me/applications'))).items).toEqual([application])
    expect(await ok(withdraw(her, application))).toMatchObject({ status: 'withdrawn' })
  })

  test.runIf(onPostgres)('twenty simultaneous Applies make one application', async () => {
    const [her, job] = [await app.member(), await addJob(app)]
    const answers = await Promise.all(
      Array.from({ length: 20 }, (_, n) => ok(apply(her, job, { coverNote: `Try ${n}` }))),
    )
    const records = await recordsOf(job)
    expect(records).toHaveLength(1)
    expect(new Set(answers.map(({ id }) => id))).toEqual(new Set([records[0].id]))
  })
})
