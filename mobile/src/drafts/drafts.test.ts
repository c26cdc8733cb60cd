import { QueryClient } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { z } from 'zod'
import { keptPhotos } from '@/src/platform/kept-photos'
import { ApiError, type FailureCode } from '@/src/services/api-error'
import { beginLogin, currentLogin, endLogin, loadLogin } from '@/src/stores/login'
import { useToast } from '@/src/stores/toast'
import { defineDrafts, sendDraft } from './send'
import { findDraft, saveDraft, useDrafts } from './store'

const send = jest.fn()
const notes = defineDrafts({ name: 'note', schema: z.object({ text: z.string().min(1) }), send, changes: [] })
const sendNote = () => sendDraft(new QueryClient(), notes, 'one')
const failWith = (code: FailureCode) => send.mockRejectedValueOnce(new ApiError({ code, message: 'No.' }))
const signIn = (userId: string) => beginLogin({ token: userId, userId, role: 'member' })

async function keepPhoto(name: string) {
  const shrunk = new File(Paths.cache, name)
  shrunk.create()
  shrunk.write('pixels')
  await keptPhotos.add(name, shrunk.uri)
}

const write = (text = 'Hello') =>
  saveDraft({
    id: 'one',
    kind: 'note',
    values: { text, photos: ['a.jpg'] },
    clientId: 'first',
    submitted: false,
  })

beforeEach(async () => {
  await endLogin()
  await signIn('amara')
  await write()
  await keepPhoto('a.jpg')
})

test('a draft that was on its way when the app died is back as not sent, with its photo and its clientId', async () => {
  await keepPhoto('stray.jpg')
  send.mockReturnValueOnce(new Promise(() => {}))
  void sendNote()
  await waitFor(() => expect(send).toHaveBeenCalled())

  await loadLogin()
  await waitFor(async () => expect(await keptPhotos.names()).toEqual(['a.jpg']))
  expect(useDrafts.getState()).toMatchObject({ drafts: [{ submitted: true }], sending: [] })
  expect(new TextDecoder().decode(await keptPhotos.bytes('a.jpg'))).toBe('pixels')

  expect(await sendNote()).toMatchObject({ is: 'sent' })
  expect(send.mock.calls.map(([, { clientId }]) => clientId)).toEqual(['first', 'first'])
  expect([await currentLogin().storage.get('drafts'), await keptPhotos.names()]).toEqual([[], []])
})

test.each([
  ['offline', false],
  ['unavailable', false],
  ['rate_limited', false],
  ['daily_limit', true],
] as const)('after %s it is kept, and refused is %s', async (code, refused) => {
  failWith(code)
  await sendNote()
  expect(findDraft('one')).toMatchObject({ submitted: true, failure: { refused, reason: 'No.' } })
  expect(useToast.getState().toast?.retry === undefined).toBe(refused)
})

test('a lapse does not take Retry away', async () => {
  failWith('subscription_required')
  await sendNote()
  expect(findDraft('one')?.failure?.refused).toBe(false)
})

test('two taps on Retry send once', async () => {
  await Promise.all([sendNote(), sendNote()])
  expect(send).toHaveBeenCalledTimes(1)
})

test('one that she edited into something invalid is not sent', async () => {
  await write('')
  expect(await sendNote()).toEqual({ is: 'refused' })
  expect(send).not.toHaveBeenCalled()
})

test('signing out leaves no draft and no photo, for the next person or for her', async () => {
  await endLogin()
  await waitFor(async () => expect(await keptPhotos.names()).toEqual([]))
  await signIn('amara')
  expect([await currentLogin().storage.get('drafts'), useDrafts.getState().drafts]).toEqual([undefined, []])
})
