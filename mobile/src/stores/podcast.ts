import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio'
import { create } from 'zustand'
import { t } from '@/src/i18n'
import { failedWith } from '@/src/services/api-error'
import { onReconnect } from '@/src/services/connection'
import { reportFailure } from '@/src/services/failures'
import { fetchFileUrl } from '@/src/services/files'
import { onSignOut } from './login'

export type Episode = { id: string; title: string; mediaKey: string }

export type Playback = {
  episode: Episode | null
  phase: 'loading' | 'playing' | 'paused' | 'offline' | 'failed'
  /** In seconds. */
  position: number
  duration: number
}

export const silence: Playback = { episode: null, phase: 'paused', position: 0, duration: 0 }

/** The one podcast that is playing. It lives outside the screens, so leaving one does not stop it. */
export const usePodcast = create<Playback>(() => silence)

const mostRetries = 2

let player: AudioPlayer | undefined
/** Counts loads, so that one which was overtaken does nothing. */
let loads = 0
let retries = 0
/** Set from giving the player a URL until it is ready. */
let awaitingSource = false

function follow({ error, isLoaded, playing, isBuffering, currentTime, duration }: AudioStatus) {
  const { phase, position } = usePodcast.getState()
  const hasSource = phase === 'playing' || phase === 'paused'
  if (!hasSource && !awaitingSource) return

  if (error) {
    // Most likely the URL has expired, or the connection dropped.
    awaitingSource = false
    if (phase === 'paused') releasePlayer()
    else if (retries++ < mostRetries) void load()
    else usePodcast.setState({ phase: 'failed' })
  } else if (awaitingSource) {
    if (!isLoaded) return
    awaitingSource = false
    usePodcast.setState({ duration: duration || 0 })
    void player?.seekTo(position)
    resume()
  } else {
    if (playing && currentTime > position + 0.2) retries = 0
    usePodcast.setState({
      phase: playing || (isBuffering && phase === 'playing') ? 'playing' : 'paused',
      position: currentTime,
      // A stream may learn its length only after it has started.
      ...(duration > 0 && { duration }),
    })
  }
}

function resume() {
  player?.play()
  usePodcast.setState({ phase: 'playing' })
}

async function load() {
  const { episode } = usePodcast.getState()
  if (!episode) return
  const mine = ++loads
  awaitingSource = false
  usePodcast.setState({ phase: 'loading' })
  try {
    const uri = await fetchFileUrl(episode.mediaKey)
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    })
    if (mine !== loads) return
    awaitingSource = true
    if (player) player.replace({ uri })
    else {
      player = createAudioPlayer({ uri })
      player.addListener('playbackStatusUpdate', follow)
      // Without lock-screen controls, Android stops background audio after a few minutes.
      player.setActiveForLockScreen(
        true,
        { title: episode.title, artist: t('common.appName') },
        { showSeekBackward: true, showSeekForward: true },
      )
    }
  } catch (error) {
    if (mine !== loads) return
    const offline = failedWith(error, 'offline')
    usePodcast.setState({ phase: offline ? 'offline' : 'failed' })
    if (!offline) reportFailure(error, () => playPodcast(episode))
  }
}

/** Starts the episode, or goes on from where it stopped. */
export function playPodcast(episode: Episode) {
  if (usePodcast.getState().episode?.id !== episode.id) {
    stopPodcast()
    usePodcast.setState({ episode, phase: 'loading' })
  }
  const { phase, position, duration } = usePodcast.getState()
  retries = 0
  if (phase === 'playing') return
  if (phase !== 'paused' || !player) return void load()
  if (duration > 0 && position >= duration - 0.5) seekPodcast(0)
  resume()
}

export function pausePodcast() {
  const { phase } = usePodcast.getState()
  if (phase === 'paused') return
  loads++
  if (phase === 'playing') player?.pause()
  else releasePlayer()
  usePodcast.setState({ phase: 'paused' })
}

export function seekPodcast(seconds: number) {
  const position = Math.min(Math.max(seconds, 0), usePodcast.getState().duration)
  usePodcast.setState({ position })
  void player?.seekTo(position)
}

function releasePlayer() {
  awaitingSource = false
  player?.removeAllListeners('playbackStatusUpdate')
  player?.pause()
  player?.clearLockScreenControls()
  player?.remove()
  player?.release()
  player = undefined
}

export function stopPodcast() {
  loads++
  releasePlayer()
  usePodcast.setState(silence)
}

onSignOut(stopPodcast)
onReconnect(() => usePodcast.getState().phase === 'offline' && void load())
