import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useVerdict } from '@/src/gate/hooks'
import { t } from '@/src/i18n'
import { formatClock } from '@/src/lib/format'
import { stopPodcast, usePodcast } from '@/src/stores/podcast'
import { nowPlaying, tabBar } from '@/src/theme/tokens'
import { PlayButton, useTrouble } from './PodcastControls'

/** The podcast that goes on playing, above the tab bar. */
export function NowPlaying() {
  const navigation = useNavigation()
  const { bottom } = useSafeAreaInsets()
  const { episode, phase, position, duration } = usePodcast()
  const trouble = useTrouble(phase)

  // The player may hold minutes of sound that the server would no longer send.
  const locked = useVerdict() === 'locked'
  useEffect(() => {
    if (locked) stopPodcast()
  }, [locked])

  if (!episode) return null
  return (
    <View
      role="group"
      aria-label={t('media.nowPlaying')}
      className="absolute left-[5%] w-[90%] flex-row items-center gap-3 rounded-full border border-line bg-field px-2"
      style={{
        bottom: bottom + tabBar.gap + tabBar.height + nowPlaying.gap,
        minHeight: nowPlaying.height,
        boxShadow: '0 6px 20px #0000001f',
      }}
    >
      <PlayButton small episode={episode} phase={phase} />
      <View className="flex-1">
        <Touchable
          gentle
          label={episode.title}
          onPress={() => navigation.navigate('MediaItem', { id: episode.id, kind: 'podcast' })}
          className="min-h-11 justify-center"
        >
          <Text variant="label" numberOfLines={1}>
            {episode.title}
          </Text>
          <Text role="timer" variant="caption" tone={trouble ? 'warning' : 'muted'} numberOfLines={1}>
            {trouble ?? `${formatClock(position)} / ${formatClock(duration)}`}
          </Text>
        </Touchable>
      </View>
      <IconButton bare icon="x" tone="muted" label={t('media.stop')} onPress={stopPodcast} />
    </View>
  )
}
