import { DAY, HOUR, MINUTE } from '@wlj/contract/time'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { forgetEveryone, useAppWithPlay } from '../../support/with-play'
import { createWorld } from './world'

const steps = Number(process.env.MODEL_STEPS ?? 1000)
const seed = Number(process.env.MODEL_SEED ?? 2027)
const stepsPerRun = 50

const setting = useAppWithPlay()

const weights = {
  buy: 28,
  verify: 16,
  refresh: 20,
  storeEvent: 56,
  slowVerify: 20,
  outage: 20,
  timePasses: 39,
  restart: 1,
}

const step = fc.noBias(
  fc.record({
    action: fc.oneof(
      ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
    ),
    woman: fc.nat(2),
    number: fc.nat(9999),
    span: fc.constantFrom(
      MINUTE,
      6 * MINUTE,
      20 * MINUTE,
      2 * HOUR,
      12 * HOUR,
      DAY + MINUTE,
      2 * DAY,
      5 * DAY,
    ),
  }),
)

test(
  `both promises hold at each of ${steps} random steps`,
  { timeout: Math.max(steps * 200, 300_000) },
  async () => {
    const seen = { open: 0, locked: 0, overtaken: 0 }

    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: stepsPerRun, maxLength: stepsPerRun }), async (story) => {
        await forgetEveryone(setting.app, setting.play)
        const world = await createWorld(setting, seen)
        try {
          for (const { action, ...details } of story) {
            await world[action](details)
            await world.checkBothPromises()
          }
        } finally {
          await world.releaseAll()
        }
      }),
      { seed, numRuns: Math.ceil(steps / stepsPerRun), endOnFailure: true },
    )

    // A run that never opened a room, or never reordered an answer, would prove nothing.
    expect(Math.min(seen.open, seen.locked)).toBeGreaterThan(steps / 2)
    expect(seen.overtaken).toBeGreaterThan(0)
    if (process.env.MODEL_STEPS) console.log(seen)
  },
)
