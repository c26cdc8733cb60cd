import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio'
import { ApiError } from '@/src/services/api-error'
import { fetchFileUrl } from '@/src/services/files'
import { pausePodcast, playPodcast, stopPodcast, usePodcast } from './podcast'

jest.mock('@/src/services/files', () => ({ fetchFileUrl: jest.fn() }))

const episode = { id: 'one', title: 'Budgeting', mediaKey: 'one.mp3' }
const methods = [
  'play',
  'pause',
  'replace',
  'seekTo',
  'remove',
  'release',
  'addListener',
  'removeAllListeners',
  'setActiveForLockScreen',
  'clearLockScreenControls',
] as const
const player = Object.fromEntries(methods.map((name) => [name, jest.fn()])) as Record<
  (typeof methods)[number],
  jest.Mock
>

const settle = () => new Promise((resolve) => setTimeout(resolve))

async function report(status: Partial<AudioStatus>) {
  player.addListener.mock.lastCall[1]({ isLoaded: true, currentTime: 0, duration: 600, ...status })
  await settle()
}

async function listenUntil(currentTime: number) {
  playPodcast(episode)
  await settle()
  await report({})
  await report({ playing: true, currentTime })
}

beforeEach(() => {
  stopPodcast()
  jest.clearAllMocks()
  let issued = 0
  jest.mocked(fetchFileUrl).mockImplementation(async () => `url-${++issued}`)
  jest.mocked(createAudioPlayer).mockReturnValue(player as never)
})

test('it plays in the background with lock-screen controls, which go when it stops', async () => {
  await listenUntil(3)
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ shouldPlayInBackground: true }))
  expect(player.setActiveForLockScreen.mock.lastCall).toMatchObject([true, { title: 'Budgeting' }, {}])
  expect(usePodcast.getState()).toMatchObject({ phase: 'playing', position: 3, duration: 600 })

  stopPodcast()
  expect(player.clearLockScreenControls).toHaveBeenCalled()
  expect(player.release).toHaveBeenCalled()
})

test('after an error it goes on from the same place with a new URL', async () => {
  await listenUntil(90)
  await report({ error: 'Source error' })
  expect(player.replace).toHaveBeenCalledWith({ uri: 'url-2' })
  await report({})
  expect(player.seekTo).toHaveBeenLastCalledWith(90)
  expect(usePodcast.getState()).toMatchObject({ phase: 'playing', position: 90 })
})

test('a file that keeps failing is given up, and a lost connection keeps her place', async () => {
  await listenUntil(90)
  for (let error = 0; error < 5; error++) await report({ error: 'Source error' })
  expect(fetchFileUrl).toHaveBeenCalledTimes(3)
  expect(usePodcast.getState().phase).toBe('failed')

  jest.mocked(fetchFileUrl).mockRejectedValue(new ApiError({ code: 'offline', message: '' }))
  playPodcast(episode)
  await settle()
  expect(usePodcast.getState()).toMatchObject({ phase: 'offline', position: 90 })
})

test('pausing before the URL arrives makes no sound', async () => {
  playPodcast(episode)
  pausePodcast()
  await settle()
  expect(createAudioPlayer).not.toHaveBeenCalled()
  expect(usePodcast.getState().phase).toBe('paused')
})
