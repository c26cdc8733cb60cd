import { claimLife } from '@wlj/contract/questions'
import { DAY } from '@wlj/contract/time'
import { eq } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { questions } from '../../src/db/schema/questions'
import { useApp } from '../support/app'
import { answer, aQuestion, ask, idsIn, members, ok, refusalOf, staff } from './doings'

const app = useApp()
let expert, rival
beforeAll(async () => void ([expert, rival] = [await staff(app, 'expert'), await staff(app, 'expert')]))
beforeEach(() => app.db().delete(questions))

const claimOf = ({ id }) => `/expert/questions/${id}/claim`

describe('asking', () => {
  test('a question is anonymous unless she says otherwise, and then nothing sent to a member points to her', async () => {
    const asker = await app.member({ displayName: 'Wanjiru', headline: 'Beekeeper', country: 'UG' })
    const reader = await app.member()
    const clientId = randomUUID()
    const { id } = await ask(asker, { clientId })

    for (const path of ['/questions', `/questions/${id}`]) {
      const { text } = await reader.get(path)
      expect(text).toContain('raise')
      for (const secret of ['Wanjiru', 'Beekeeper', '"UG"', asker.id, clientId])
        expect(text).not.toContain(secret)
      for (const person of [expert, await app.signIn('admin')])
        expect((await person.get(path)).text).toContain('Wanjiru')
    }
    const named = await ask(asker, { anonymous: false })
    expect((await ok(reader.get(`/questions/${named.id}`))).author).toMatchObject({ displayName: 'Wanjiru' })
  })

  test('someone with no name yet is shown by a neutral one', async () => {
    expect((await ask(expert, { anonymous: false })).author.displayName).toBe('A member')
  })

  test('twenty at once make five', async () => {
    const her = await app.member()
    const tries = await Promise.all(Array.from({ length: 20 }, () => her.post('/questions', aQuestion())))
    expect(tries.filter(({ status }) => status === 200)).toHaveLength(5)
    expect(tries.filter(({ body }) => body.code === 'daily_limit')).toHaveLength(15)
    expect(await idsIn(her, '/me/questions')).toHaveLength(5)
  })

  test('deleted questions keep no words but still count, until midnight UTC', async () => {
    const her = await app.member()
    for (let count = 0; count < 5; count++) await ok(her.delete(`/questions/${(await ask(her)).id}`))
    expect(JSON.stringify(await app.db().select().from(questions))).not.toMatch(/raise|two years|Money/)

    const refused = await her.post('/questions', aQuestion())
    expect(refusalOf(refused)).toEqual([429, 'daily_limit'])
    expect(refused.body.resetAt).toBe(`${app.clock.in(DAY).toISOString().slice(0, 10)}T00:00:00.000Z`)
    app.clock.set(Date.parse(refused.body.resetAt) - 1)
    expect((await her.post('/questions', aQuestion())).status).toBe(429)
    app.clock.advance(1)
    await ask(her)
  })

  test('retries return the first result, even once the limit is reached', async () => {
    const [her, another] = await members(app, 2)
    const clientId = randomUUID()
    const tries = await Promise.all([1, 2, 3].map(() => ask(her, { clientId })))
    for (let count = 0; count < 4; count++) await ask(her)
    tries.push(await ask(her, { clientId }))

    expect(new Set(tries.map(({ id }) => id)).size).toBe(1)
    expect((await ask(another, { clientId })).id).not.toBe(tries[0].id)
  })

  test.each([
    ['title', 'Too short'],
    ['title', '😀'.repeat(151)],
    ['body', 'x'.repeat(3001)],
    ['topic', ' '],
    ['clientId', 'abc'],
  ])('a bad %s is refused by name', async (field, value) => {
    const { status, body } = await (await app.member()).post('/questions', aQuestion({ [field]: value }))
    expect([status, body.field]).toEqual([400, field])
  })

  test('a preview shows a listed topic in any letter case, and never one that she made up', async () => {
    const her = await app.member()
    await ask(her, { topic: 'my boss Tom' })
    app.clock.advance(1)
    await ask(her, { topic: 'health' })
    const { items } = await ok((await app.signIn()).get('/questions'))
    expect(items.map(({ topic }) => topic)).toEqual(['health', 'Other'])
  })

  test('only the asker marks helpful, closes or deletes, and she still can after a lapse', async () => {
    const [her, another] = await members(app, 2)
    const question = await ask(her)
    const path = `/questions/${question.id}`
    expect((await her.put(`${path}/helpful`)).status).toBe(404)
    await answer(expert, question)
    for (const call of [
      another.put(`${path}/helpful`),
      another.put(`${path}/closure`),
      another.delete(path),
      another.get(`/me${path}`),
    ]) {
      expect((await call).status).toBe(404)
    }

    await her.manage('expire')
    await ok(her.put(`${path}/helpful`))
    await ok(her.put(`${path}/helpful`))
    expect((await ok(her.get('/me/questions'))).items).toMatchObject([
      { state: 'answered', answer: { body: 'Name a figure.', helpful: true } },
    ])
    expect((await ok(her.delete(`${path}/helpful`))).answer.helpful).toBe(false)
    expect(await ok(her.put(`${path}/closure`))).toMatchObject({ state: 'closed', answered: true })
    await ok(her.delete(path))
    expect((await another.get(path)).status).toBe(404)
  })
})

describe('the inbox', () => {
  test('lists open questions and her own claims, oldest first', async () => {
    const her = await app.member()
    const asked = []
    for (let count = 0; count < 5; count++) {
      asked.push(await ask(her))
      app.clock.advance(1)
    }
    const [hers, rivals, answered, closed, open] = asked
    await ok(expert.put(claimOf(hers)))
    await ok(rival.put(claimOf(rivals)))
    await answer(expert, answered)
    await ok(her.put(`/questions/${closed.id}/closure`))
    expect(await idsIn(expert, '/expert/questions')).toEqual([hers.id, open.id])

    await ok(expert.delete(claimOf(rivals)))
    expect(await idsIn(expert, '/expert/questions')).not.toContain(rivals.id)
    await ok(rival.delete(claimOf(rivals)))
    expect(await idsIn(expert, '/expert/questions')).toEqual([hers.id, rivals.id, open.id])
  })

  test('two experts racing make one claim, and only its holder answers', async () => {
    const her = await app.member()
    for (let round = 0; round < 5; round++) {
      const question = await ask(her)
      const tries = await Promise.all([expert, rival].map((one) => one.put(claimOf(question))))
      expect(tries.map(({ status }) => status).toSorted()).toEqual([200, 409])

      const [winner, loser] = tries[0].status === 200 ? [expert, rival] : [rival, expert]
      const path = `/expert/questions/${question.id}/answer`
      expect(refusalOf(await loser.put(path, { body: 'Mine' }))).toEqual([409, 'conflict'])
      const sent = await ok(winner.put(path, { body: 'Hers' }))
      expect((await ok(winner.put(path, { body: 'Hers' }))).answer).toEqual(sent.answer)
    }
  })

  test('a claim lapses after 48 hours, and claiming it again meanwhile buys no time', async () => {
    const her = await app.member()
    const question = await ask(her)
    await ok(expert.put(claimOf(question)))
    app.clock.advance(claimLife - 1)
    await ok(expert.put(claimOf(question)))
    expect((await rival.put(claimOf(question))).status).toBe(409)

    app.clock.advance(1)
    expect(await ok(her.get(`/me/questions/${question.id}`))).toMatchObject({ state: 'open' })
    expect(await idsIn(rival, '/expert/questions')).toEqual([question.id])
    await ok(rival.put(claimOf(question)))
    expect((await expert.put(`/expert/questions/${question.id}/answer`, { body: 'Late' })).status).toBe(409)
  })

  test('a question that was closed or deleted while she wrote takes no answer', async () => {
    const her = await app.member()
    const [closed, deleted] = [await ask(her), await ask(her)]
    for (const question of [closed, deleted]) await ok(expert.put(claimOf(question)))
    await ok(her.put(`/questions/${closed.id}/closure`))
    await ok(her.delete(`/questions/${deleted.id}`))

    const send = ({ id }) => expert.put(`/expert/questions/${id}/answer`, { body: 'Too late' })
    expect((await send(closed)).body.message).toBe('The asker has closed this question.')
    expect((await send(deleted)).status).toBe(404)
    expect(await app.db().$count(questions, eq(questions.state, 'answered'))).toBe(0)
  })
})
