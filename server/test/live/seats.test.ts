import { DAY, HOUR, MINUTE } from '@wlj/contract/time'
import { expect, test } from 'vitest'
import { freeSeats } from '../../src/services/live/seats'
import { useApp } from '../support/app'
import { attendee, refusal, schedule } from './support'

const app = useApp()
const seatsTaken = async (session) => (await session.admin.get(`/admin${session.url}`)).body.seatsTaken
const members = (count) => Promise.all(Array.from({ length: count }, () => app.member()))

test('a full session refuses her, and gives its holder her own seat again', async () => {
  const session = await schedule(app, { capacity: 1 })
  const holder = await attendee(app, session)
  const latecomer = await app.member()

  expect(refusal(await latecomer.put(`${session.url}/registration`))).toEqual([409, 'session_full'])
  expect((await latecomer.get(session.url)).body.registered).toBe(false)
  expect((await holder.put(`${session.url}/registration`)).body).toMatchObject({
    registered: true,
    seatsTaken: 1,
  })
})

test('50 women racing for one seat book one', async () => {
  const session = await schedule(app, { capacity: 1 })
  const women = await members(50)
  const answers = await Promise.all(women.map((her) => her.put(`${session.url}/registration`)))

  expect(answers.map(({ status }) => status).toSorted()).toEqual([200, ...Array(49).fill(409)])
  const seats = await Promise.all(women.map(async (her) => (await her.get('/me/registrations')).body.items))
  expect(seats.flat()).toHaveLength(1)
  expect(await seatsTaken(session)).toBe(1)
})

test('the count stays true while women take and give up seats at once', async () => {
  const session = await schedule(app, { capacity: 4 })
  const women = await members(8)
  const calls = ['put', 'delete', 'delete', 'put', 'put', 'delete', 'put']
  const answers = await Promise.all(
    women.flatMap((her) => calls.map((call) => her[call](`${session.url}/registration`))),
  )

  expect(answers.filter(({ status }) => status >= 500)).toEqual([])
  const views = await Promise.all(women.map((her) => her.get(session.url)))
  expect(await seatsTaken(session)).toBe(views.filter(({ body }) => body.registered).length)
})

test('a lapsed member still sees her seat and can give it to someone else', async () => {
  const session = await schedule(app, { capacity: 1 })
  const her = await attendee(app, session)
  await her.manage('expire')

  expect((await her.get('/me/registrations')).body.items).toMatchObject([{ id: session.id }])
  expect((await her.delete(`${session.url}/registration`)).status).toBe(204)
  expect((await her.get('/me/registrations')).body.items).toEqual([])
  expect((await (await app.member()).put(`${session.url}/registration`)).status).toBe(200)
})

test('nobody registers once the planned end has passed', async () => {
  const session = await schedule(app, { startsIn: -HOUR - MINUTE })
  expect(refusal(await (await app.member()).put(`${session.url}/registration`))).toEqual([
    409,
    'session_closed',
  ])
})

test('all of her seats are freed together, and no one else loses hers', async () => {
  const sessions = [await schedule(app), await schedule(app, { startsIn: DAY })]
  const [leaver, stayer] = await members(2)
  for (const { url } of sessions) for (const her of [leaver, stayer]) await her.put(`${url}/registration`)

  await app.db().transaction((tx) => freeSeats(tx, leaver.id))
  expect(await Promise.all(sessions.map(seatsTaken))).toEqual([1, 1])
  expect((await stayer.get('/me/registrations')).body.items).toHaveLength(2)
})
