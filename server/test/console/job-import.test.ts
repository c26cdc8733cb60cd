import { importLimits } from '@wlj/contract/admin/job-import'
import { stringify } from 'csv-stringify/sync'
import { beforeAll, beforeEach, expect, test } from 'vitest'
import { jobs } from '../../src/db/schema/jobs'
import { useApp } from '../support/app'

const app = useApp()
let admin
beforeAll(async () => void (admin = await app.signIn('admin')))
beforeEach(() => app.db().delete(jobs))

const typed = {
  externalId: '007',
  title: 'Café clerk',
  company: 'Acme; Sons, Ltd',
  description: 'A 27" screen.\nTwo lines.',
  mode: 'onsite',
  type: 'part_time',
  flexible: 'true',
  skills: 'Excel;Sales',
  payMin: '45000',
  payMax: '120000',
  currency: 'INR',
  deadline: '2099-03-25',
}
const meant = {
  ...typed,
  flexible: true,
  skills: ['Excel', 'Sales'],
  payMin: 45000,
  payMax: 120000,
  payPeriod: null,
}

const sheet = (rows = [typed], options = {}) => stringify(rows, { header: true, ...options })
const send = (file, query = '') =>
  admin.post(`/admin/jobs/import${query}`, Buffer.from(file), { 'content-type': 'text/csv' })
const dryRun = async (file) => (await send(file, '?dryRun=true')).body

test.each([
  ['a clean file', sheet()],
  [
    'semicolons, a BOM and Windows line ends',
    sheet([typed], { delimiter: ';', bom: true, record_delimiter: 'windows', quoted: true }),
  ],
  ['tabs', sheet([typed], { delimiter: '\t' })],
  ['a title and empty rows', `Jobs, March\n\n,,,\n${sheet()}\n,,,,\n\n`],
  [
    'headings in any case and order',
    sheet([typed], {
      columns: Object.keys(typed)
        .toReversed()
        .map((key) => ({ key, header: key.replace(/[A-Z]/, ' $&').toUpperCase() })),
    }),
  ],
  ['a column of notes', sheet([{ ...typed, Notes: 'call them' }])],
  ...[
    { mode: 'On-site', type: 'Part time', flexible: 'Yes', currency: ' inr ', skills: 'Excel, Sales,' },
    { payMin: '45,000', payMax: '1,20,000', deadline: '25/03/2099' },
    { payMin: '45 000,00', payMax: '₹120,000.00', deadline: '3/25/2099 0:00' },
    { deadline: 'March 25th, 2099' },
    { deadline: '25-Mar-99' },
  ].map((cells) => [JSON.stringify(cells), sheet([{ ...typed, ...cells }])]),
])('%s reads the same', async (_, file) => {
  expect(await dryRun(file)).toEqual({ jobs: [meant], errors: [], warnings: [], created: 1, updated: 0 })
  expect(await app.db().$count(jobs)).toBe(0)
})

test.each([
  ['deadline', '03/04/2099', 'day first or month first'],
  ['deadline', '25/03/27', 'YYYY-MM-DD'],
  ['deadline', '2099-02-30', 'real date'],
  ['deadline', '46000', 'YYYY-MM-DD'],
  ['payMin', '45.000', 'thousands or decimals'],
  ['payMin', '12,50', 'whole amount'],
  ['payMax', '9', 'below the lowest'],
  ['mode', 'sometimes', 'remote, hybrid, onsite'],
  ['flexible', 'maybe', 'Yes'],
  ['title', '', 'Required'],
  ['company', 'a\0b', 'cannot be stored'],
])('a %s of %j is named by row and column, and nothing is imported', async (column, cell, cause) => {
  const file = `Title\n\n${sheet([typed, { ...typed, externalId: '8', [column]: cell }])}`
  const errors = [{ row: 5, column, message: expect.stringContaining(cause) }]

  expect((await dryRun(file)).errors).toEqual(errors)
  expect(await send(file)).toMatchObject({ status: 400, body: { code: 'invalid_input', errors } })
  expect(await app.db().$count(jobs)).toBe(0)
})

test.each([
  ['Windows-1252', Buffer.from(sheet(), 'latin1'), 'not UTF-8'],
  ['UTF-16', Buffer.from(`\ufeff${sheet()}`, 'utf16le'), 'not UTF-8'],
  ['nothing', '', 'No header row'],
  [
    'a misspelt heading',
    sheet().replace('deadline', 'deadlien'),
    'no column for deadline, and has one called "deadlien"',
  ],
  ['an unclosed quote', `${sheet()}8,"Clerk,Acme\n`, 'row 3'],
])('a file of %s is refused, with the cause', async (_, file, cause) => {
  expect(await dryRun(file)).toMatchObject({ code: 'invalid_input', message: expect.stringContaining(cause) })
})

test('an unquoted 45,000 does not shift the row', async () => {
  expect((await dryRun(sheet().replace('45000', '45,000'))).errors).toMatchObject([{ row: 2, column: null }])
})

test('a repeated externalId updates the job, and leaves a closed one closed', async () => {
  const many = Array.from({ length: 1200 }, (_, index) => ({ ...typed, externalId: `${index}` }))
  expect((await send(sheet([typed, ...many]))).body).toMatchObject({ created: 1201, updated: 0 })
  await app.db().update(jobs).set({ open: false })

  const { body } = await send(sheet([typed, { ...typed, title: 'Senior clerk' }]))
  expect(body).toMatchObject({ created: 0, updated: 1, warnings: [{ row: 3, column: 'externalId' }] })
  expect((await admin.get('/admin/jobs?q=senior')).body.items).toMatchObject([
    { externalId: '007', open: false },
  ])
  expect(await app.db().$count(jobs)).toBe(1201)
})

test('the template imports as it is, and a file past the limit is refused', async () => {
  expect(await dryRun((await admin.get('/admin/jobs/import/template.csv')).bytes)).toMatchObject({
    errors: [],
    created: 1,
  })
  expect((await send(Buffer.alloc(importLimits.bytes + 1))).status).toBe(413)
})
