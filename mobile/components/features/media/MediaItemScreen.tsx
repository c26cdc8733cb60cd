import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import type { MediaItemDetail } from '@wlj/contract/media'
import { View } from 'react-native'
import { BackHeader } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { LockNotice } from '@/components/layout/LockNotice'
import type { ScreenProps } from '@/components/layout/routes'
import { Screen } from '@/components/layout/Screen'
import { VideoPlayer } from '@/components/layout/VideoPlayer'
import { Fact } from '@/components/ui/Badge'
import { Chip } from '@/components/ui/Chips'
import { Cover } from '@/components/ui/Cover'
import { EmptyState } from '@/components/ui/EmptyState'
import { Prose } from '@/components/ui/Prose'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatDate, formatMinutes } from '@/src/lib/format'
import { useOffline } from '@/src/services/connection'
import { fetchFileUrl } from '@/src/services/files'
import { getMediaItem, getSavedMark, setSaved } from '@/src/services/media'
import { kindIcons } from './MediaCard'
import { PodcastControls } from './PodcastControls'

export function MediaItemScreen({ route }: ScreenProps<'MediaItem'>) {
  const { id, kind } = route.params
  const query = useQuery({
    queryKey: ['media-item', id],
    queryFn: () => getMediaItem(id),
    meta: { paid: true, persist: true },
  })
  const title = t(`media.kinds.${kind}`)
  if (useOffline() && kind !== 'article' && !query.data) {
    return (
      <Screen header={<BackHeader title={title} />}>
        <EmptyState
          icon="wifi-off"
          tone="warning"
          title={t('media.connectToPlay')}
          hint={t('common.offlineEmpty')}
        />
      </Screen>
    )
  }
  return (
    <Loaded query={query} title={title}>
      {(item) => <Item item={item} />}
    </Loaded>
  )
}

function Item({ item }: { item: MediaItemDetail }) {
  const { id, kind, title, topic, minutes } = item
  const mediaKey = item.locked ? null : item.mediaKey
  return (
    <Screen
      header={
        <BackHeader title={t(`media.kinds.${kind}`)}>{!item.locked && <SaveChip id={id} />}</BackHeader>
      }
    >
      <LockNotice room="media" />
      {kind === 'video' && mediaKey ? (
        <VideoPlayer fullScreen key={mediaKey} title={title} fetchUrl={() => fetchFileUrl(mediaKey)} />
      ) : (
        <Cover
          subject={topic}
          seed={id}
          icon={kindIcons[kind]}
          className={kind === 'podcast' ? 'h-48 rounded-card' : 'h-28 rounded-card'}
        />
      )}
      <View className="gap-2">
        <Text variant="overline" tone="accent">
          {topic}
        </Text>
        <Text variant="title">{title}</Text>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Fact icon="clock" label={formatMinutes(minutes)} />
          {!item.locked && <Fact icon="calendar" label={formatDate(item.publishedAt)} />}
        </View>
      </View>
      {kind === 'podcast' && mediaKey && <PodcastControls episode={{ id, title, mediaKey }} />}
      {!item.locked && <Prose text={item.body} />}
    </Screen>
  )
}

function SaveChip({ id }: { id: string }) {
  const client = useQueryClient()
  const queryKey = ['saved', id]
  const mark = useQuery({ queryKey, queryFn: () => getSavedMark(id), meta: { persist: true } })
  const saving = useMutation({
    mutationFn: (saved: boolean) => setSaved(id, saved),
    scope: { id },
    async onSuccess(changed) {
      await client.cancelQueries({ queryKey })
      client.setQueryData(queryKey, changed)
      void client.invalidateQueries({ queryKey: ['media-items', 'saved'] })
    },
  })
  const saved = saving.isPending ? saving.variables : mark.data?.saved === true
  return (
    <Chip
      icon="bookmark"
      label={t(saved ? 'media.saved' : 'common.save')}
      selected={saved}
      onPress={() => saving.mutate(!saved)}
    />
  )
}
