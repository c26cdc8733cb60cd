import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect, useRef } from 'react'
import { pausePodcast } from '@/src/stores/podcast'

type Props = {
  url: string
  live?: boolean
  /** In seconds. */
  startAt: number
  /** False while another screen covers it. */
  active: boolean
  fullScreen?: boolean
  onStall: (stalled: boolean) => void
  onError: (stoppedAt: number) => void
  onEnd?: () => void
}

/** One URL's worth of playing, with the platform's own controls. */
export function VideoSurface({ url, live, startAt, active, fullScreen, onStall, onError, onEnd }: Props) {
  const player = useVideoPlayer({ uri: url, contentType: live ? 'hls' : 'progressive' })
  const view = useRef<VideoView>(null)
  const started = useRef(false)

  useEventListener(player, 'statusChange', ({ status }) => {
    onStall(status === 'loading')
    if (status === 'error') onError(Math.max(player.currentTime, started.current ? 0 : startAt))
    if (status !== 'readyToPlay' || started.current) return
    started.current = true
    if (startAt > 0) player.seekBy(startAt)
    if (!active) return
    player.play()
    // A browser refuses once her tap is too long ago; the controls still offer it.
    if (fullScreen) view.current?.enterFullscreen().catch(() => undefined)
  })
  useEventListener(player, 'playingChange', ({ isPlaying }) => isPlaying && pausePodcast())
  useEventListener(player, 'playToEnd', () => onEnd?.())

  useEffect(() => {
    if (!active) player.pause()
  }, [active, player])

  return (
    <VideoView
      ref={view}
      player={player}
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: true, orientation: 'landscape' }}
      style={{ width: '100%', height: '100%' }}
    />
  )
}
