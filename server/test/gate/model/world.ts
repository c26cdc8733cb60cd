import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import { googleError } from '../../support/mock-play'
import { brokenBounds, firstTerms, isOpenBy, isOwedAnExpiryCheck, storeEvents } from './model'

const outages = [
  googleError(503),
  googleError(403, 'rateLimitExceeded'),
  googleError(403, 'forbidden'),
  { hangUp: true },
]
const pick = (list, number) => list[number % list.length]

/** Three women, a store and the real server. Each method is one thing that can happen. */
export async function createWorld({ app, play, clock }, seen) {
  const idTokens = [randomUUID(), randomUUID(), randomUUID()]
  const signIn = () => Promise.all(idTokens.map((idToken) => app.signIn(idToken)))
  let women = await signIn()
  const accounts = await Promise.all(women.map(async (her) => (await her.status()).storeAccountId))

  const now = () => clock.now().getTime()
  const purchases = []
  let outage
  let upSince = -Infinity
  let questions = 0
  let holdNext
  const held = []

  play.intercept = async (call, answer) => {
    const purchase = purchases.find(({ token }) => token === call.token)
    if (call.kind === 'acknowledge' && purchase.truth.state.startsWith('PENDING'))
      seen.acknowledgedUnpaid = true
    if (call.kind === 'token') return undefined
    if (call.kind !== 'read') return outage

    const [said, number, hold] = [purchase.truth, ++questions, holdNext]
    purchase.askedAt = now()
    holdNext = undefined
    const response = outage ?? (await answer())
    await hold?.()
    if (response.body?.lineItems && number > (purchase.heardNumber ?? 0)) {
      Object.assign(purchase, { heard: said, heardNumber: number })
    } else if (response.body?.lineItems) seen.overtaken++
    return response
  }

  function setTruth(purchase, truth) {
    Object.assign(purchase, { truth, changedAt: now() })
    const extras = {
      renews: truth.renews,
      account: purchase.named && accounts[purchase.buyer],
      linked: purchase.linked,
    }
    play.set(purchase.token, truth.state, truth.expiry && new Date(truth.expiry), extras)
    if (truth.refunded) play.refunds.push({ purchaseToken: purchase.token, voidedTimeMillis: now() })
  }

  /** The store's word is believed, so once it has answered for all her tokens, she is as it says. */
  const expectTruth = (answer, woman) =>
    expect(answer.body.access).toBe(isOpenBy('truth', purchases, woman, now()))

  async function send(purchase, woman) {
    const wasDown = outage
    purchase.sentAt = purchase.heard ? purchase.sentAt : now()
    const { status } = await women[woman].verify(purchase.token)
    if (woman !== purchase.buyer && purchase.heard) expect(status).toBe(409)
    else expect(status).toBe(wasDown ? 503 : 200)
  }

  async function releaseAll() {
    while (held.length > 0) await held.pop().release()
  }

  return {
    async buy({ woman, number }) {
      const hers = purchases.filter(({ buyer }) => buyer === woman)
      if (hers.length === 4) return
      const linked = number % 4 === 0 ? hers.at(-1)?.token : undefined
      const purchase = { token: randomUUID(), buyer: woman, named: number % 2 === 1 || undefined, linked }
      purchases.push(purchase)
      setTruth(purchase, pick(Object.values(firstTerms), number)(now()))
      if (number % 5 > 0) await send(purchase, woman)
    },

    /** Anyone may send any token, except that an unnamed one reaches us from its buyer first. */
    async verify({ woman, number }) {
      const purchase = pick(purchases, number)
      if (purchase) await send(purchase, purchase.named || purchase.heard ? woman : purchase.buyer)
    },

    async refresh({ woman }) {
      const answer = await women[woman].refresh()
      expect(answer.status).toBe(200)
      const allKnown = purchases.every(({ buyer, sentAt, heard }) => buyer !== woman || !sentAt || heard)
      if (!outage && allKnown) expectTruth(answer, woman)
    },

    storeEvent({ woman, number }) {
      const purchase = held[0]?.purchase ?? pick(purchases, number + woman)
      const event = pick(
        storeEvents.filter(([from]) => from.includes(purchase?.truth.state)),
        Math.floor(number / 12),
      )
      if (event) setTruth(purchase, event[1](purchase.truth, now()))
    },

    /** The store works out its answer now, and it arrives some steps later. */
    async slowVerify({ number }) {
      const purchase = held[0]?.purchase ?? pick(purchases, number)
      if (!purchase || outage) return
      await new Promise((reached) => {
        holdNext = () =>
          new Promise((letGo) => {
            held.push({ purchase, stepsLeft: 1 + (number % 5), release: () => (letGo(), sending) })
            reached()
          })
        const sending = send(purchase, purchase.buyer)
      })
    },

    outage({ number }) {
      if (outage) upSince = now()
      outage = outage || number % 3 > 0 ? undefined : pick(outages, number)
    },

    async restart() {
      await releaseAll()
      await app.restart()
    },

    async timePasses({ span }) {
      await releaseAll()
      clock.advance(span)
      const startedAt = now()
      for (const task of ['refunds', 'store-checks', 'acknowledge']) {
        await app.runTask(task).catch((error) => expect(outage, error.message).toBeDefined())
      }
      if (span > 3_600_000) women = await signIn()
      if (outage) return
      for (const purchase of purchases) {
        const acknowledged = play.isAcknowledged(purchase.token)
        expect(brokenBounds(purchase, { now: startedAt, upFor: startedAt - upSince, acknowledged })).toEqual(
          [],
        )
      }
    },

    /** After every step. Nobody is locked whom the store's last word opens, and nobody else is open. */
    async checkBothPromises() {
      for (const slow of held.filter((one) => one.stepsLeft-- === 0)) {
        held.splice(held.indexOf(slow), 1)
        await slow.release()
      }
      clock.advance(4000)
      const opened = await Promise.all(women.map((her) => her.isOpen()))
      expect(opened).toEqual(women.map((_, woman) => isOpenBy('heard', purchases, woman, now())))
      expect(purchases.filter((purchase) => isOwedAnExpiryCheck(purchase, purchases, now()))).toEqual([])
      expect(seen.acknowledgedUnpaid).toBeUndefined()
      for (const open of opened) seen[open ? 'open' : 'locked']++
    },

    releaseAll,
  }
}
