import { DAY } from '@wlj/contract/time'
import { expect, test } from 'vitest'
import { googleError } from '../support/mock-play'
import { useAppWithPlay } from '../support/with-play'

const { app, play, clock, buyer } = useAppWithPlay()

test('scenario 9: a second account is refused without being told whose it is, and the first stays open', async () => {
  const { her, token } = await buyer('ACTIVE', clock.in(DAY))
  const other = await app.signIn()

  for (const storeIsDown of [false, true]) {
    play.intercept = () => (storeIsDown ? googleError(503) : undefined)
    const { status, body, text } = await other.verify(token)
    expect([status, body.code]).toEqual([409, 'purchase_taken'])
    expect(text).not.toContain(her.id)
    expect([await her.isOpen(), await other.isOpen()]).toEqual([true, false])
  }
})

test('a purchase that names an account is hers, whoever sends it first', async () => {
  const [her, thief] = [await app.signIn(), await app.signIn()]
  const token = play.sell('ACTIVE', clock.in(DAY), { account: (await her.status()).storeAccountId })

  expect((await thief.verify(token)).body.code).toBe('purchase_taken')
  expect([await her.isOpen(), await thief.isOpen()]).toEqual([true, false])
})

test("a purchase that names an account which is not ours is its first sender's", async () => {
  for (const account of ['account-1', crypto.randomUUID()]) {
    const { her } = await buyer('ACTIVE', clock.in(DAY), { account })
    expect(await her.isOpen()).toBe(true)
  }
})

test('a token first sent during an outage is hers, though another account is first after it', async () => {
  const [her, other] = [await app.signIn(), await app.signIn()]
  const token = play.sell('ACTIVE', clock.in(DAY))
  play.intercept = () => googleError(503)
  for (const sender of [her, other, her]) expect((await sender.verify(token)).status).toBe(503)

  play.intercept = undefined
  expect((await other.verify(token)).body.code).toBe('purchase_taken')
  expect([await her.isOpen(), await other.isOpen()]).toEqual([true, false])
})

test('of ten accounts that send one token at once, one gets it', async () => {
  const token = play.sell('ACTIVE', clock.in(DAY))
  const women = await Promise.all(Array.from({ length: 10 }, () => app.signIn()))
  const answers = await Promise.all(women.map((her) => her.verify(token)))

  expect(answers.map(({ status }) => status).toSorted()).toEqual([200, ...Array(9).fill(409)])
  expect(await Promise.all(women.map((her) => her.isOpen()))).toEqual(
    answers.map(({ status }) => status === 200),
  )
})

test.each(['unknown', '..', '../../voidedpurchases', 'a?b#c', 'x:cancel', '%00', 'ü😀'])(
  'the token %s is refused, and reaches Play only as a token to read',
  async (token) => {
    const { status, body } = await (await app.signIn()).verify(token)
    expect([status, body.code]).toEqual([422, 'purchase_invalid'])
    const sent = play.calls.filter(({ kind }) => kind !== 'token').map(({ kind, token }) => [kind, token])
    expect(sent).toEqual(token === '..' ? [] : [['read', token]])
  },
)

test("another product's token is refused and never acknowledged", async () => {
  const her = await app.signIn()
  const { status } = await her.verify(play.sell('ACTIVE', clock.in(DAY), { productId: 'sticker_pack' }))
  await app.runTask('acknowledge')

  expect([status, await her.isOpen(), play.count('acknowledge')]).toEqual([422, false, 0])
})

test('scenario 11: a plan change that stays pending and is dropped is never acknowledged, and the old plan opens', async () => {
  const { her, token: linked } = await buyer('ACTIVE', clock.in(9 * DAY), { acknowledged: true })
  const change = play.sell('PENDING', undefined, { linked })
  expect((await her.verify(change)).body.reason).toBe('renewing')
  await app.runTask('acknowledge')

  play.set(change, 'PENDING_PURCHASE_CANCELED', undefined, { linked })
  expect((await her.refresh()).body.reason).toBe('renewing')
  await app.runTask('acknowledge')
  expect(play.count('acknowledge')).toBe(0)
})

test.each(['old first', 'new first', 'at once'])(
  'a paid plan change retires the old token (%s)',
  async (order) => {
    const [her, friend] = [await app.signIn(), await app.signIn()]
    const old = play.sell('ACTIVE', clock.in(9 * DAY))
    const sends = [
      () => friend.verify(old),
      () => her.verify(play.sell('ACTIVE', clock.in(DAY), { linked: old })),
    ]

    if (order === 'at once') await Promise.all(sends.map((send) => send()))
    else for (const send of order === 'old first' ? sends : sends.toReversed()) await send()

    expect(await her.isOpen()).toBe(true)
    expect((await friend.refresh()).body).toMatchObject({ access: false, state: 'expired' })
  },
)

test('verify and refresh share twenty calls a minute, for each account', async () => {
  const { her, token } = await buyer('ACTIVE', clock.in(DAY))
  for (let call = 1; call < 20; call++) expect((await her.refresh()).status).toBe(200)

  const refused = await her.verify(token)
  expect([refused.status, refused.body.code, `${refused.headers['retry-after']}`]).toEqual([
    429,
    'rate_limited',
    '60',
  ])
  expect(await her.isOpen()).toBe(true)
  expect((await (await app.signIn()).refresh()).status).toBe(200)
  clock.advance(60_000)
  expect((await her.refresh()).status).toBe(200)
})
