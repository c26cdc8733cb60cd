import { DAY, HOUR, MINUTE } from '@wlj/contract/time'
import { serverNow, statusOf } from '@/test/statuses'
import { grantAllowance, spendAllowance } from './allowance'

describe.each([
  ['right', serverNow],
  ['a month behind', serverNow - 30 * DAY],
  ['two months ahead', serverNow + 60 * DAY],
])('scenario 13: with the phone’s clock %s', (_, now) => {
  test('an open verdict lasts three days', () => {
    const allowance = grantAllowance(statusOf('renewing'), now)
    expect(spendAllowance(allowance, now + 3 * DAY - 1, 0).left).toBe(1)
    expect(spendAllowance(allowance, now + 3 * DAY, 0).left).toBe(0)
  })

  test('it ends with her paid time if that is sooner', () => {
    expect(grantAllowance(statusOf('ending', { paidFor: 5 * HOUR }), now).left).toBe(5 * HOUR)
  })

  test('a lock grants nothing, whatever its expiry says', () => {
    expect(grantAllowance(statusOf('paused'), now).left).toBe(0)
  })
})

test('staff are not bound by the expiry of an old subscription', () => {
  expect(grantAllowance(statusOf('staff', { paidFor: -DAY }), serverNow).left).toBe(3 * DAY)
})

test('a renewal that is open past its expiry holds for a minute', () => {
  expect(grantAllowance(statusOf('renewing', { paidFor: -HOUR }), serverNow).left).toBe(MINUTE)
})

describe('a clock set back', () => {
  const granted = grantAllowance(statusOf('renewing'), serverNow)

  test('ends the allowance, and setting it right again does not bring it back', () => {
    const setBack = spendAllowance(granted, serverNow - DAY, 0)
    expect(setBack.left).toBe(0)
    expect(spendAllowance(setBack, serverNow, 0).left).toBe(0)
  })

  test('by a few seconds costs only the time that the app ran', () => {
    expect(spendAllowance(granted, serverNow - 3000, 20_000).left).toBe(3 * DAY - 20_000)
  })

  test('in many small steps is noticed', () => {
    const steps = [2, 4, 6].map((minutes) => serverNow - minutes * MINUTE)
    expect(steps.reduce((allowance, now) => spendAllowance(allowance, now, 0), granted).left).toBe(0)
  })
})
