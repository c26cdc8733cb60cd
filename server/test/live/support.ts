import { MINUTE } from '@wlj/contract/time'

/** Schedules a session as an admin would. By default it starts in five minutes, so Join is open. */
export async function schedule(app, { startsIn = 5 * MINUTE, ...details } = {}) {
  const [admin, host] = [await app.signIn('admin'), await app.signIn('expert')]
  const input = {
    title: 'Pricing your work',
    topic: 'Money',
    hostId: host.id,
    startsAt: app.clock.in(startsIn).toISOString(),
    durationMin: 60,
    capacity: 100,
    ...details,
  }
  const { status, body, text } = await admin.post('/admin/live-sessions', input)
  if (status !== 201) throw new Error(`Scheduling failed: ${text}`)
  return { ...body, input, admin, host, url: `/live-sessions/${body.id}` }
}

/** A new member with a seat at the session. */
export async function attendee(app, session, profile = {}) {
  const her = await app.member(profile)
  await her.put(`${session.url}/registration`)
  return her
}

export const refusal = ({ status, body }) => [status, body?.code]
