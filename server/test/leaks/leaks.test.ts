import { beforeAll, describe, expect, test } from 'vitest'
import { useApp } from '../support/app'
import { operationsOf, withParams } from '../support/operations'
import { plantCatalogue } from './catalogue'
import { plantLive } from './live'
import { plantMembersWords } from './members-words'

const marker = 'zanzibarite'
const app = useApp()

/** What a route can be asked for by, and what must never come back. */
const ids = [marker]
const secrets = [marker]
const outsiders = {}
let operations

beforeAll(async () => {
  const author = await app.member({ displayName: marker, headline: marker, skills: [marker] })
  const lapsed = await app.member()
  secrets.push(author.id)

  const garden = {
    app,
    marker,
    author,
    /** Still a member while the rows are planted, so she can have enrolled, applied or registered. */
    lapsed,
    expert: await app.signIn('expert'),
    now: app.clock.now(),
    secret: (value) => secrets.push(value),
    askFor: (id) => ids.push(id),
    async insert(table, values) {
      const [row] = await app.db().insert(table).values(values).returning()
      if (row.id) ids.push(row.id)
      return row
    },
  }
  for (const plant of [plantCatalogue, plantLive, plantMembersWords]) await plant(garden)

  await lapsed.manage('expire')
  Object.assign(outsiders, { stranger: app.stranger, visitor: await app.signIn(), 'lapsed member': lapsed })
  operations = await operationsOf(app)
})

function urlsOf({ path, query }) {
  const paths = path.includes('{') ? ids.map((id) => withParams(path, id)) : [path]
  const values = ({ schema }) => schema.enum ?? [marker, 'true']
  const queries = query.flatMap((parameter) =>
    values(parameter).map((value) => `?${parameter.name}=${value}`),
  )
  return paths.flatMap((url) => ['', ...queries].map((search) => url + search))
}

/** These end her login, and nothing could be walked after them. */
const endsLogin = ({ path }) => path === '/auth/login' || path === '/me/deletion'

async function* walk(person) {
  for (const operation of operations.filter((one) => !endsLogin(one))) {
    for (const url of urlsOf(operation)) {
      yield { ...operation, url, answer: await person.call(operation.method)(url, operation.body && {}) }
    }
  }
}

test('a member does get the marker, and warms every cache with it', async () => {
  const shownAt = new Set()
  for await (const { path, method, answer } of walk({ call: (await app.member()).call })) {
    if (method === 'GET' && answer.text.includes(marker)) shownAt.add(path)
  }
  expect([...shownAt]).toEqual(
    expect.arrayContaining([
      '/jobs',
      '/jobs/{id}',
      '/lessons/{id}',
      '/media-items/{id}',
      '/questions',
      '/posts',
    ]),
  )
})

describe.each(['stranger', 'visitor', 'lapsed member'])('a %s', (who) => {
  test('scenario 16: finds no paid field on any route, and is refused as each route declares', async () => {
    const refusals = {
      paid: [403, 'subscription_required'],
      expert: [403, 'forbidden'],
      admin: [403, 'forbidden'],
    }

    for await (const { method, url, access, answer } of walk(outsiders[who])) {
      const everything = answer.text + JSON.stringify(answer.headers)
      expect(
        secrets.filter((secret) => everything.includes(secret)),
        `${method} ${url}`,
      ).toEqual([])
      expect(answer.status, `${method} ${url}`).toBeLessThan(500)

      const signedOut = access === 'signed' || (who === 'stranger' && access !== 'public')
      const refusal = signedOut ? [401, 'unauthenticated'] : refusals[access]
      if (refusal) expect([answer.status, answer.body?.code], `${method} ${url}`).toEqual(refusal)
      else if (access === 'preview' && answer.status === 200) expect(answer.body.locked, url).toBe(true)
    }
  })
})

describe.each([
  ['/courses', ['title', 'summary', 'category', 'level', 'minutes', 'skills']],
  ['/live-sessions', ['title', 'hostName', 'topic', 'startsAt', 'durationMin', 'capacity', 'seatsTaken']],
  [
    '/jobs',
    ['title', 'mode', 'type', 'flexible', 'skills', 'payMin', 'payMax', 'currency', 'payPeriod', 'deadline'],
  ],
  ['/media-items', ['title', 'kind', 'topic', 'minutes']],
  ['/questions', ['topic', 'createdAt', 'answered']],
  ['/posts', ['kind', 'createdAt', 'likeCount', 'commentCount']],
])('the preview of %s', (path, fields) => {
  test('has the listed fields and no others', async () => {
    const { body } = await outsiders.visitor.get(path)
    expect(Object.keys(body).toSorted()).toEqual(['items', 'locked', 'nextCursor'])
    expect(Object.keys(body.items[0]).toSorted()).toEqual(['id', ...fields].toSorted())
  })

  test('scenario 16: is not found by searching for a paid word', async () => {
    const { query } = operations.find((one) => one.path === path && one.method === 'GET')
    for (const { name } of query.filter(({ name, schema }) => name !== 'cursor' && !schema.enum)) {
      expect((await outsiders.visitor.get(`${path}?${name}=${marker}`)).body.items ?? []).toEqual([])
    }
  })
})
