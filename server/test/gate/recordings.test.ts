import { readFileSync } from 'node:fs'
import path from 'node:path'
import { describe, expect, test } from 'vitest'
import { useAppWithPlay } from '../support/with-play'

/** A folder of Play's answers as others recorded them. They are not ours to ship, so they are read in place. */
const folder = process.env.PLAY_SAMPLES_DIR
const read = (file) => readFileSync(path.join(folder, file), 'utf8')

describe.runIf(folder)("Play's recorded answers", () => {
  const { app, play, clock } = useAppWithPlay()

  /** The folder's README has a row for each timeline: its file, then "open" or "locked" for each step. */
  const timelines = folder ? [...read('README.md').matchAll(/^\| (timeline\S+) \| ([^|]+) \|/gm)] : []

  describe.each(['verify', 'refresh'])('sent again by %s', (trigger) => {
    test.each(timelines.map(([, file, steps]) => [file, steps]))('%s gives %s', async (file, expected) => {
      const seen = []
      let her
      for (const { notification, response } of JSON.parse(read(file))) {
        const { purchaseToken } = notification.subscriptionNotification
        clock.set(Number(notification.eventTimeMillis))
        play.purchases.set(purchaseToken, response)
        her ??= await app.signIn()

        await (seen.length === 0 ? her.verify(purchaseToken) : her[trigger](purchaseToken))
        seen.push((await her.isOpen()) ? 'open' : 'locked')
      }
      expect(seen.join(', ')).toBe(expected)
    })
  })

  test.each([
    ['response-active-production.json', '2025-09-01', 'renewing', 0],
    ['response-active-prepaid.json', '2025-06-13T11:12:49Z', 'ending', 0],
    ['response-active-prepaid.json', '2025-06-13T11:12:50Z', 'ended', 0],
    ['response-expired-never-acknowledged.json', '2022-11-22', 'ended', 0],
    ['response-deferred-change.synthetic.json', '2026-11-01', 'renewing', 1],
    ['response-paused.synthetic.json', '2026-10-20', 'paused', 0],
  ])('%s on %s is "%s", with %s acknowledgements', async (file, moment, reason, acknowledgements) => {
    clock.set(moment)
    play.purchases.set('token-B', JSON.parse(read(file)))
    const { body } = await (await app.signIn()).verify('token-B')
    await app.runTask('acknowledge')

    expect(body).toMatchObject({ reason, productId: 'membership' })
    expect(play.count('acknowledge')).toBe(acknowledgements)
  })

  test.each([
    ['error-401-permission.json', 503, true],
    ['error-403-quota.json', 503, true],
    ['error-404-application.json', 503, true],
    ['error-404-token.json', 422, true],
    ['error-410-token-invalid.json', 200, false],
    ['error-410-too-old.json', 200, false],
  ])('%s is a %s for a new token, and leaves a member open: %s', async (file, status, staysOpen) => {
    const her = await app.signIn()
    await her.verify(play.sell('ACTIVE', clock.in(1e9)))
    const body = JSON.parse(read(file))
    play.intercept = (call) => (call.kind === 'read' ? { status: body.error.code, body } : undefined)

    expect((await (await app.signIn()).verify('token-C')).status).toBe(status)
    expect((await her.refresh()).body.access).toBe(staysOpen)
  })
})
