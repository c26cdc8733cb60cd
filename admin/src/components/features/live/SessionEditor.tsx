import { isClosed, LiveSessionInput, RecordingInput, type AdminLiveSession } from '@wlj/contract/live'
import { Link } from 'react-router'
import { Page } from '@/components/layout/Page'
import { Card, Facts } from '@/components/ui/Card'
import { ConfirmButton } from '@/components/ui/Dialog'
import { Field, FieldCard, SelectField } from '@/components/ui/form/fields'
import { Form } from '@/components/ui/form/Form'
import { UploadField } from '@/components/ui/form/UploadField'
import { Notice } from '@/components/ui/Notice'
import { Pill } from '@/components/ui/Pill'
import { Loaded } from '@/components/ui/States'
import { counted, formatMoment, labelOf, nameOf } from '@/lib/format'
import { cancelSession, sessions, setRecording, useHosts } from '@/services/live'

const stateTones = { scheduled: 'good', live: 'danger', ended: 'plain', canceled: 'warning' } as const

export function SessionPill({ session: { state, recordingKey } }: { session: AdminLiveSession }) {
  return recordingKey ? (
    <Pill tone="staff">Recorded</Pill>
  ) : (
    <Pill tone={stateTones[state]}>{labelOf(state)}</Pill>
  )
}

export function SessionEditor({ session }: { session?: AdminLiveSession }) {
  const closed = session && isClosed(session.state)
  const cancel = session && !closed && (
    <ConfirmButton
      look="danger"
      confirm="Cancel session"
      title="Cancel this session?"
      run={() => cancelSession(session.id)}
      done="Session canceled"
    >
      {counted(session.seatsTaken, 'member has', 'members have')} a seat. Nobody can join after this, and it
      cannot be undone.
    </ConfirmButton>
  )
  return (
    <Page
      over={{ label: 'Live sessions', to: '/live' }}
      title={session?.title ?? 'New session'}
      badges={session && <SessionPill session={session} />}
      actions={cancel}
    >
      {closed ? <Closed session={session} /> : <Schedule session={session} />}
    </Page>
  )
}

const blank = { title: '', topic: '', hostId: '', startsAt: '', durationMin: 60, capacity: 100 }

function Schedule({ session }: { session?: AdminLiveSession }) {
  const values = session ? { ...session, hostId: session.hostId ?? '' } : blank
  return (
    <Loaded query={useHosts()}>
      {({ items: hosts }) => (
        <Form
          schema={LiveSessionInput}
          values={values}
          save={(input) => sessions.save(session?.id, input)}
          done="Session saved"
          back="/live"
        >
          {hosts.length === 0 && (
            <Notice tone="warning">
              A session needs an expert as its host. Make someone an expert under{' '}
              <Link to="/members" className="link underline">
                Members
              </Link>{' '}
              first.
            </Notice>
          )}
          <FieldCard>
            <Field name="title" label="Title" wide />
            <Field name="topic" label="Topic" />
            <SelectField
              name="hostId"
              label="Host"
              none="Choose an expert"
              options={hosts.map((host) => ({ value: host.id, label: nameOf(host) }))}
            />
            <Field name="startsAt" label="Starts" as="moment" wide />
            <Field name="durationMin" label="Minutes" as="number" />
            <Field name="capacity" label="Seats" as="number" />
          </FieldCard>
        </Form>
      )}
    </Loaded>
  )
}

function Closed({ session }: { session: AdminLiveSession }) {
  const { id, hostName, topic, startsAt, seatsTaken, recordingKey } = session
  return (
    <>
      <Card className="max-w-3xl">
        <Facts
          facts={{
            Host: hostName,
            Topic: topic,
            Start: formatMoment(startsAt),
            Registered: counted(seatsTaken, 'member'),
          }}
        />
      </Card>
      {session.state === 'ended' && (
        <Form
          schema={RecordingInput}
          values={{ recordingKey }}
          save={(input) => setRecording(id, input)}
          done="Recording saved"
          back="/live?when=past"
        >
          <FieldCard>
            <UploadField name="recordingKey" label="Recording" kind="video" />
          </FieldCard>
        </Form>
      )}
    </>
  )
}
