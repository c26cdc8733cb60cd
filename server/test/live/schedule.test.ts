import { DAY } from '@wlj/contract/time'
import { expect, test } from 'vitest'
import { saveFile } from '../../src/services/files/files'
import { useApp } from '../support/app'
import { attendee, refusal, schedule } from './support'

const app = useApp()
const idsAt = async (person, url) => (await person.get(url)).body.items.map(({ id }) => id)

test('an admin schedules a session in her own zone, and a member sees it in UTC', async () => {
  const session = await schedule(app, { startsAt: '2099-03-01T09:00:00+05:30' })
  const { body } = await (await app.member()).get(session.url)
  expect(body).toMatchObject({ startsAt: '2099-03-01T03:30:00.000Z', state: 'scheduled', seatsTaken: 0 })
})

test.each([
  ['title', ' '],
  ['startsAt', '2030-01-01 10:00'],
  ['startsAt', '0001-01-01T00:00:00Z'],
  ['durationMin', 0],
  ['capacity', 1.5],
  ['capacity', 2 ** 40],
])('a bad %s (%s) is refused by name', async (field, value) => {
  const { admin, input } = await schedule(app)
  const { status, body } = await admin.post('/admin/live-sessions', { ...input, [field]: value })
  expect([status, body.field]).toEqual([400, field])
})

test('only an expert can be the host', async () => {
  const { admin, host, input } = await schedule(app)
  const member = await app.member()
  expect((await admin.post('/admin/live-sessions', { ...input, hostId: member.id })).body.field).toBe(
    'hostId',
  )
  expect(await idsAt(admin, '/admin/live-hosts')).toEqual([host.id])
})

test('an edit keeps the seats, and cannot take away one that is held', async () => {
  const session = await schedule(app)
  const her = await attendee(app, session)
  await attendee(app, session)
  const edit = (change) => session.admin.put(`/admin${session.url}`, { ...session.input, ...change })

  expect((await edit({ capacity: 1 })).body.field).toBe('capacity')
  const startsAt = app.clock.in(DAY).toISOString()
  await edit({ title: 'Moved', startsAt, capacity: 2 })
  expect((await her.get('/me/registrations')).body.items).toMatchObject([{ title: 'Moved', startsAt }])
})

test('a canceled session leaves the list, and those who held a seat are told', async () => {
  const session = await schedule(app)
  const her = await attendee(app, session)
  await session.admin.put(`/admin${session.url}/cancellation`)

  expect(await idsAt(her, '/live-sessions')).not.toContain(session.id)
  expect(await idsAt(session.admin, '/admin/live-sessions?when=canceled')).toEqual([session.id])
  expect((await her.get('/me/registrations')).body.items).toMatchObject([{ state: 'canceled' }])
  expect(refusal(await (await app.member()).put(`${session.url}/registration`))).toEqual([
    409,
    'session_closed',
  ])
})

test('members get a recording once an admin adds it to an ended session', async () => {
  const session = await schedule(app, { startsIn: -DAY })
  const upload = async (contentType) =>
    (
      await saveFile(app.ctx(), { contentType, purpose: 'catalogue', uploaderId: session.admin.id }, [
        Buffer.from('x'),
      ])
    ).key
  const [video, audio] = [await upload('video/mp4'), await upload('audio/mpeg')]
  const publish = (recordingKey) => session.admin.put(`/admin${session.url}/recording`, { recordingKey })
  const her = await app.member()

  expect(refusal(await publish(video))).toEqual([409, 'conflict'])
  await app.runTask('live-sessions')
  for (const key of [audio, 'never-uploaded.mp4'])
    expect((await publish(key)).body.field).toBe('recordingKey')
  await publish(video)
  expect((await her.get(session.url)).body.recordingKey).toBe(video)
  expect((await her.get(`/media/${video}`)).status).toBe(200)
  await publish(null)
  expect((await her.get(`/media/${video}`)).status).toBe(404)
})
