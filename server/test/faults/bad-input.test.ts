import { MINUTE } from '@wlj/contract/time'
import { randomUUID } from 'node:crypto'
import { beforeAll, expect, test } from 'vitest'
import { useApp } from '../support/app'
import { operationsOf, withParams } from '../support/operations'

const app = useApp({ samples: true })
const json = { 'content-type': 'application/json' }
const nested = '['.repeat(20_000) + ']'.repeat(20_000)

const oddValues = [
  'null',
  'true',
  '-1',
  '1e308',
  '0.5',
  '[]',
  '[7]',
  '{}',
  '"a\\u0000b"',
  '"\\ud800"',
  nested,
].concat(JSON.stringify('x'.repeat(50_000)), '"0000-00-00"', '"+275760-09-13T00:00:00.000Z"', '2147483648')
const oddWords = [
  '',
  '\0',
  "'",
  '../..',
  '😀',
  '9'.repeat(30),
  'x'.repeat(900),
  `99999999999999_${randomUUID()}`,
]

let operations, people
beforeAll(async () => {
  operations = (await operationsOf(app)).filter(
    ({ path }) => path !== '/auth/login' && path !== '/me/deletion',
  )
  people = {
    member: await app.signIn('sample-member'),
    expert: await app.signIn('expert'),
    admin: await app.signIn('admin'),
  }
})

/** Sends as someone whom the route admits, and at a pace that no rate limit stops. */
async function send({ method, access }, url, body?) {
  app.clock.advance(MINUTE)
  const answer = await (people[access] ?? people.member).call(method)(
    url,
    body,
    body === undefined ? {} : json,
  )
  const request = `${method} ${url.slice(0, 100)} ${body?.slice(0, 200) ?? ''}`
  expect(answer.status, `${request}\n${app.logged.at(-1)}`).toBeLessThan(500)
  if (answer.status >= 400)
    expect(answer.body, request).toMatchObject({ code: expect.any(String), message: expect.any(String) })
  return { ...answer, request }
}

/** A value that the JSON schema allows, so that the one odd field beside it gets as far as it can. */
function plausible(schema, name = '') {
  if (schema.anyOf) return plausible(schema.anyOf[0], name)
  if (schema.enum) return schema.enum[0]
  if (schema.type === 'object') {
    return Object.fromEntries(
      (schema.required ?? []).map((key) => [key, plausible(schema.properties[key], key)]),
    )
  }
  const byFormat = { uuid: randomUUID(), 'date-time': '2099-01-01T00:00:00Z', date: '2099-01-01' }
  const byName = { country: 'NG', currency: 'USD', replyEmail: 'her@example.test' }
  const byType = { string: 'Some plain words', boolean: true, array: [], integer: 30, number: 30 }
  return byFormat[schema.format] ?? byName[name] ?? byType[schema.type]
}

test('no odd path or query value makes any route fail', async () => {
  for (const operation of operations) {
    for (const word of oddWords) {
      if (operation.path.includes('{')) {
        const { status, request } = await send(operation, withParams(operation.path, word || ' '))
        expect(status, request).toBeGreaterThanOrEqual(400)
      }
      for (const { name } of operation.query) {
        await send(
          operation,
          `${withParams(operation.path, randomUUID())}?${name}=${encodeURIComponent(word)}`,
        )
      }
    }
    for (const { name } of operation.query)
      await send(operation, `${withParams(operation.path, randomUUID())}?${name}=a&${name}=b`)
  }
})

test('every route with a body refuses one that is malformed, nested, of the wrong type or too large', async () => {
  for (const operation of operations.filter(({ body }) => body?.properties)) {
    for (const body of [
      '{"a":',
      nested,
      '"text"',
      'null',
      '{"__proto__":{}}',
      `"${'x'.repeat(30_000_000)}"`,
    ]) {
      const answer = await send(operation, withParams(operation.path, randomUUID()), body)
      expect([400, 413], answer.request).toContain(answer.status)
      expect(answer.body.message, answer.request).toMatch(/^body: /)
    }
  }
})

test('no odd value in any field makes a route fail, and nesting or a NUL is refused by name', async () => {
  for (const operation of operations.filter(({ body }) => body?.properties)) {
    for (const field of Object.keys(operation.body.properties)) {
      for (const value of oddValues) {
        const body = JSON.stringify({ ...plausible(operation.body), [field]: 'ODD' }).replace(
          '"ODD"',
          () => value,
        )
        const answer = await send(operation, withParams(operation.path, randomUUID()), body)
        if (value === nested || value.includes('u0000')) expect(answer.status, answer.request).toBe(400)
        if (answer.status === 400) expect(answer.body.field, answer.request).toEqual(expect.any(String))
      }
    }
  }
})

test('a bad cursor, address or content type is named', async () => {
  const { member } = people
  expect((await member.get('/courses?cursor=abc')).body).toMatchObject({
    code: 'invalid_input',
    field: 'cursor',
  })
  expect((await member.get('/app/%c0')).body).toMatchObject({ code: 'invalid_input', field: 'url' })
  expect((await member.get('/app/..%2f..%2fpackage.json')).status).toBe(404)
  expect((await member.put('/me/profile', 'a=b', { 'content-type': 'text/plain' })).status).toBe(415)
})

test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain;charset=UTF-8'])(
  'an empty body is no body, also when the client calls it %s',
  async (type) => {
    const headers = { 'content-type': type }
    expect((await people.member.post('/subscriptions/refresh', '', headers)).status).toBe(200)
    expect((await people.member.put('/me/profile', '', headers)).body.field).toBe('body')
    expect((await people.member.post('/nowhere', '{}', headers)).status).toBe(404)
  },
)

test('a purchase token of few characters and many bytes is refused by name', async () => {
  const token = Array.from({ length: 1500 }, (_, n) => String.fromCodePoint(0x4e00 + ((n * n) % 20_011)))
  expect((await people.member.verify(token.join(''))).body).toMatchObject({ field: 'purchaseToken' })
})
