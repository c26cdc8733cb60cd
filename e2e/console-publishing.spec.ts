import { readFile } from 'node:fs/promises'
import { expect, signInAs, test } from './support'
import { desk, fillIn, follow, inspect, openConsole, phone, pressAndConfirm, region } from './support/console'
import { button, visit, words } from './support/gate'
import { unique } from './support/together'

test.use({ ...desk, timezoneId: 'Asia/Kolkata' })

const video = 'server/assets/sample-video.mp4'
const rowOf = (page, text) => page.getByRole('row').filter({ hasText: text })

async function save(page, title) {
  await button(page, 'Save').click()
  await expect(rowOf(page, title)).toBeVisible()
}

async function downloadBy(page, name) {
  const download = page.waitForEvent('download')
  await button(page, name).click()
  return readFile(await (await download).path(), 'utf8')
}

test('an admin publishes a course, a job, an article and a session, and a member sees each', async ({
  page,
  people,
  anotherPhone,
}) => {
  test.slow()
  const titles = {
    Learn: unique('Pricing your work'),
    Jobs: unique('Bookkeeper'),
    Media: unique('Asking for a raise'),
    Live: unique('CV clinic'),
  }
  await openConsole(page, people, 'courses')
  await inspect(page, 'courses')
  await follow(page, 'New course')
  await fillIn(page, {
    Title: titles.Learn,
    Summary: 'Set a price that you can live on.',
    Category: 'Business',
    Skills: 'Pricing, Sales',
  })
  await page.getByLabel('Published').check()
  await button(page, 'Save').click()
  await expect(page.getByText('Add a lesson before publishing')).toBeVisible()
  await button(page, 'Add a lesson').click()
  await fillIn(region(page, 'Lesson 1'), { Title: 'Count your costs', Kind: 'Video' })
  await page.getByLabel('File').setInputFiles(video)
  await expect(page.getByText('sample-video.mp4 is uploaded')).toBeVisible()
  await inspect(page, 'course')
  await save(page, titles.Learn)

  await follow(page, 'Jobs')
  await follow(page, 'New job')
  await fillIn(page, {
    Title: titles.Jobs,
    Company: 'Savanna Foods',
    Description: 'Keep our books.',
    Type: 'Part time',
    'Lowest pay (optional)': '45000',
    'Deadline (optional)': '2099-03-04',
  })
  await button(page, 'Save').click()
  await expect(page.getByLabel('Currency')).toHaveAccessibleDescription('Required when there is pay')
  await inspect(page, 'job')
  await fillIn(page, { Currency: 'kes' })
  await save(page, titles.Jobs)
  await inspect(page, 'jobs')

  await follow(page, 'Media')
  await follow(page, 'New item')
  await fillIn(page, { Title: titles.Media, Topic: 'Pay', Text: 'Know your number before you ask.' })
  await inspect(page, 'item')
  await save(page, titles.Media)
  await button(page, `Publish ${titles.Media}`).click()
  await expect(button(page, `Unpublish ${titles.Media}`)).toBeVisible()
  await inspect(page, 'media')

  const start = new Date(Math.ceil(Date.now() / 60_000 + 20) * 60_000)
  const inKolkata = start.toLocaleString('sv', { timeZone: 'Asia/Kolkata' }).replace(' ', 'T').slice(0, 16)
  await follow(page, 'Live sessions')
  await follow(page, 'New session')
  await fillIn(page, { Title: titles.Live, Topic: 'Careers', Host: 'Sample expert', Starts: inKolkata })
  await save(page, titles.Live)
  await inspect(page, 'sessions')

  const her = await people.member()
  const herPhone = await anotherPhone(phone)
  await signInAs(herPhone, her)
  for (const [room, title] of Object.entries(titles)) {
    await visit(herPhone, room)
    await expect(words(herPhone, title)).toBeVisible()
  }
  const listed = async (path, title) => (await her.get(path)).items.find((item) => item.title === title)
  expect(await listed('/jobs', titles.Jobs)).toMatchObject({
    type: 'part_time',
    payMin: 45000,
    payMax: null,
    currency: 'KES',
    deadline: '2099-03-04',
  })
  expect(await listed('/live-sessions', titles.Live)).toMatchObject({ startsAt: start.toISOString() })

  await follow(page, titles.Live)
  await expect(page.getByLabel('Starts')).toHaveValue(inKolkata)
  await inspect(page, 'session')
  await pressAndConfirm(page, 'Cancel session')
  await expect(page.getByText('Canceled', { exact: true })).toBeVisible()
  await follow(page, 'Courses')
  await button(page, `Unpublish ${titles.Learn}`).click()
  await expect.poll(() => listed('/courses', titles.Learn)).toBeUndefined()
})

test('lessons keep their ids when they move, and an upload follows its lesson', async ({ page, people }) => {
  const admin = await openConsole(page, people)
  const lessons = ['One', 'Two', 'Three'].map((title) => ({
    title,
    kind: 'text',
    body: `About ${title}`,
    minutes: 3,
  }))
  const course = await admin.post('/admin/courses', {
    title: unique('Order'),
    summary: 'In order.',
    category: 'Business',
    level: 'beginner',
    lessons,
  })
  const [one, , three] = course.lessons
  await page.goto(`/console/courses/${course.id}`)

  let release
  const released = new Promise((resolve) => (release = resolve))
  await page.route('**/admin/uploads', (route) => released.then(() => route.continue()))
  await fillIn(region(page, 'Lesson 3'), { Kind: 'Video' })
  await page.getByLabel('File').setInputFiles('server/assets/sample-podcast.mp3')
  await expect(page.getByLabel('File')).toHaveAccessibleDescription('Choose an MP4 or WebM video')
  await page.getByLabel('File').setInputFiles(video)
  await expect(page.getByRole('progressbar')).toBeVisible()
  await expect(button(page, 'Save')).toBeDisabled()
  await page.getByRole('progressbar').scrollIntoViewIfNeeded()
  await inspect(page, 'uploading')

  await button(region(page, 'Lesson 2'), 'Remove lesson').click()
  await button(page, 'Remove').click()
  await button(region(page, 'Lesson 2'), 'Move up').click()
  release()
  await expect(region(page, 'Lesson 1')).toContainText('is uploaded')

  await follow(page, 'Members')
  await button(page, 'Keep editing').click()
  await save(page, course.title)
  expect((await admin.get(`/admin/courses/${course.id}`)).lessons).toMatchObject([
    { id: three.id, title: 'Three', kind: 'video', mediaKey: expect.any(String) },
    { id: one.id, title: 'One', body: 'About One', mediaKey: null },
  ])
})

test('a failed save keeps what she typed, and a stopped upload attaches nothing', async ({
  page,
  people,
}) => {
  const title = unique('Kept')
  await openConsole(page, people, 'media/new')
  await fillIn(page, { Title: title, Topic: 'Pay', Kind: 'Video' })
  await page.route('**/admin/uploads', () => {}, { times: 1 })
  await page.getByLabel('File').setInputFiles(video)
  await button(page, 'Stop').click()
  await button(page, 'Save').click()
  await expect(page.getByLabel('File')).toHaveAccessibleDescription('Upload a file')

  await page.getByLabel('File').setInputFiles(video)
  await expect(page.getByText('is uploaded')).toBeVisible()
  await page.route('**/admin/media-items', (route) => route.abort(), { times: 1 })
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText('Not saved. The server did not answer.')
  await save(page, title)

  await follow(page, title)
  await fillIn(page, { Title: 'Second thoughts' })
  await follow(page, 'Cancel')
  await button(page, 'Discard changes').click()
  await expect(rowOf(page, title)).toBeVisible()
})

test('an admin adds a recording to a session that has ended', async ({ page, people }) => {
  const admin = await openConsole(page, people, 'live?when=past')
  const { id, title } = (await admin.get('/admin/live-sessions?when=past')).items.find(
    ({ state }) => state === 'ended',
  )
  await follow(page, title)
  await page.getByLabel('Recording').setInputFiles(video)
  await expect(page.getByText('is uploaded')).toBeVisible()
  await inspect(page, 'recording')
  await save(page, title)
  const { recordingKey } = await admin.get(`/admin/live-sessions/${id}`)
  const { url } = await (await people.member()).get(`/media/${recordingKey}`)
  expect(await (await page.request.get(url)).body()).toEqual(await readFile(video))
})

test('an import shows errors by row and column, and changes nothing until she confirms', async ({
  page,
  people,
}) => {
  const admin = await openConsole(page, people, 'jobs/import')
  expect(await downloadBy(page, 'Download the template')).toContain('externalId,title,company')

  const choose = (mode) => {
    const lines = [
      'externalId;title;company;description;mode;type;flexible;skills;payMin;payMax;currency;deadline',
      'k-1;Kiln keeper;Clayworks;Fire pots;Onsite;Part time;Yes;Pottery;45,000;60,000;KES;2099-01-31',
      `k-2;Kiln loader;Clayworks;Load pots;${mode};gig;No;;;;;`,
    ]
    return page
      .getByLabel('Choose a CSV file')
      .setInputFiles({ name: 'jobs.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) })
  }
  await choose('Sometimes')
  await expect(region(page, '1 error').getByRole('cell')).toHaveText(['3', 'mode', /remote/i])
  await inspect(page, 'import-errors')

  await choose('Remote')
  await expect(rowOf(page, 'Kiln keeper')).toContainText(
    /Part time · Flexible45,000 to 60,000 KES31 Jan 2099/,
  )
  await inspect(page, 'import')
  expect((await admin.get('/admin/jobs?q=kiln')).items).toEqual([])
  await button(page, 'Import 2 jobs').click()
  await expect(button(page, 'Unpublish Kiln loader')).toBeVisible()

  await follow(page, 'Import')
  await choose('Hybrid')
  await expect(page.getByText('It will add 0 jobs and update 2.')).toBeVisible()
})

test('an admin reads the applications to a job, sets a status and exports them', async ({ page, people }) => {
  const admin = await people.signIn('admin')
  const job = await admin.post('/admin/jobs', {
    title: unique('Translator'),
    company: 'Lugha',
    description: 'Swahili to English.',
    mode: 'remote',
    type: 'gig',
  })
  const her = await people.member({ displayName: 'Neema Mushi', headline: 'Translator', skills: ['Swahili'] })
  const coverNote = '=1+1 is easy, and so is <b>translation</b>, which I have done for six years.'
  await her.post(`/jobs/${job.id}/applications`, {
    coverNote,
    cvUrl: 'https://cv.example/neema',
    replyEmail: 'neema@demo.example',
  })

  await openConsole(page, people, 'jobs')
  await rowOf(page, job.title).getByRole('link', { name: '1 application' }).click()
  await expect(rowOf(page, 'Neema Mushi')).toContainText(coverNote)
  await fillIn(page, { 'Status of Neema Mushi': 'Shortlisted' })
  await expect(page.getByText('Status saved')).toBeVisible()
  await inspect(page, 'applications')
  expect((await her.get('/me/applications')).items).toMatchObject([{ status: 'shortlisted' }])
  expect(await downloadBy(page, 'Export CSV')).toContain(`'${coverNote}`)
})
