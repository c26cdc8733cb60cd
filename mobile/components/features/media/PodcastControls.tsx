import { useState } from 'react'
import { ActivityIndicator, View, type GestureResponderEvent } from 'react-native'
import { IconButton } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Gradient } from '@/components/ui/Gradient'
import { Icon } from '@/components/ui/Icon'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import { formatClock } from '@/src/lib/format'
import { useOffline } from '@/src/services/connection'
import {
  pausePodcast,
  playPodcast,
  seekPodcast,
  silence,
  usePodcast,
  type Episode,
  type Playback,
} from '@/src/stores/podcast'
import { usePalette } from '@/src/theme/palette'

const skipSeconds = 15

/** Why it is not playing, if something is wrong. */
export function useTrouble(phase: Playback['phase']) {
  const offline = useOffline()
  if (phase === 'offline' || (offline && phase !== 'playing')) return t('media.connectToPlay')
  return phase === 'failed' ? t('media.cannotPlay') : undefined
}

type PlayProps = { episode: Episode; phase: Playback['phase']; small?: boolean }

export function PlayButton({ episode, phase, small }: PlayProps) {
  const palette = usePalette()
  const going = phase === 'playing' || phase === 'loading'
  return (
    <Touchable
      label={t(going ? 'media.pause' : 'media.play')}
      onPress={() => (going ? pausePodcast() : playPodcast(episode))}
      className={classes(
        'items-center justify-center overflow-hidden rounded-full',
        small ? 'h-11 w-11' : 'h-16 w-16',
      )}
    >
      <Gradient />
      <View aria-hidden>
        {phase === 'loading' ? (
          <ActivityIndicator color={palette.onAccent} />
        ) : (
          <Icon name={going ? 'pause' : 'play'} size={small ? 20 : 28} tone="onAccent" />
        )}
      </View>
    </Touchable>
  )
}

export function PodcastControls({ episode }: { episode: Episode }) {
  const { phase, position, duration } = usePodcast((playback) =>
    playback.episode?.id === episode.id ? playback : silence,
  )
  const trouble = useTrouble(phase)
  const [width, setWidth] = useState(1)
  const unstarted = duration === 0
  const seekTo = ({ nativeEvent }: GestureResponderEvent) =>
    seekPodcast((duration * nativeEvent.locationX) / width)

  return (
    <Card className="gap-0 pt-2">
      {/* Keyboards and screen readers move with the two skip buttons. */}
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => !unstarted}
        onResponderRelease={seekTo}
        className="h-11 justify-center"
      >
        <View className="pointer-events-none">
          <ProgressBar
            percent={unstarted ? 0 : Math.min((100 * position) / duration, 100)}
            label={t('media.position')}
          />
        </View>
      </View>
      <View className="-mt-2 flex-row justify-between">
        <Text role="timer" variant="caption" tone="muted">
          {formatClock(position)}
        </Text>
        {!unstarted && (
          <Text variant="caption" tone="muted">
            {formatClock(duration)}
          </Text>
        )}
      </View>
      <View className="mt-1 flex-row items-center justify-center gap-6">
        <IconButton
          icon="rotate-ccw"
          label={t('media.back', { seconds: skipSeconds })}
          disabled={unstarted}
          onPress={() => seekPodcast(position - skipSeconds)}
        />
        <PlayButton episode={episode} phase={phase} />
        <IconButton
          icon="rotate-cw"
          label={t('media.forward', { seconds: skipSeconds })}
          disabled={unstarted}
          onPress={() => seekPodcast(position + skipSeconds)}
        />
      </View>
      {trouble && (
        <Text role="status" variant="label" tone="warning" className="mt-3 text-center">
          {trouble}
        </Text>
      )}
    </Card>
  )
}
