import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { FlatList, InteractionManager, Platform, RefreshControl, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState'
import { CardSkeletons } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { useStanding } from '@/src/gate/hooks'
import { t } from '@/src/i18n'
import { failedWith } from '@/src/services/api-error'
import { itemsOf, type AnyPage, type Listed } from '@/src/services/pages'
import { usePalette } from '@/src/theme/palette'
import { Failure } from './Failure'
import { LockNotice } from './LockNotice'
import { OfflineBanner } from './OfflineBanner'
import type { Room } from './routes'
import { Frame, useContentPadding } from './Screen'
import { useShown } from './use-shown'

// Without a deadline, a list in a browser draws more rows only at an idle moment, which may never come.
if (Platform.OS === 'web') InteractionManager.setDeadline(50)

type Props<P extends AnyPage> = {
  query: UseInfiniteQueryResult<InfiniteData<P>>
  renderItem: (item: Listed<P>, previous: Listed<P> | undefined) => ReactElement
  /** Its action is Refresh unless one is given. */
  empty: EmptyStateProps | ReactElement
  /** Makes this a room's list, with the notice that explains a lock or a failed payment. */
  room?: Room
  /** Stays at the top, such as a `BackHeader`. */
  header?: ReactNode
  /** Scrolls with the list: a `RoomHeader`, search, filters. */
  top?: ReactNode
  footer?: ReactNode
  skeleton?: ReactElement
}

/** A whole screen that is one list, in every state that a list can be in. */
export function PagedList<P extends AnyPage>({
  query,
  renderItem,
  empty,
  room,
  header,
  top,
  footer,
  skeleton,
}: Props<P>) {
  const padding = useContentPadding()
  const palette = usePalette()
  const unconfirmed = useStanding() === 'unconfirmed'
  const data = useShown(query)
  const items = useMemo(() => itemsOf(data), [data])
  const [pulling, setPulling] = useState(false)

  function pull() {
    setPulling(true)
    void query.refetch().finally(() => setPulling(false))
  }
  function loadMore() {
    if (data && query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      void query.fetchNextPage()
  }
  function placeholder() {
    const refresh = { label: t('common.refresh'), variant: 'tinted', onPress: pull } as const
    if (data) return 'title' in empty ? <EmptyState action={refresh} {...empty} /> : empty
    if (!query.isError || query.isFetching) return skeleton ?? <CardSkeletons />
    if (failedWith(query.error, 'subscription_required')) return room ? null : <LockNotice />
    // The notice above already asks her to connect.
    return room && unconfirmed ? null : <Failure error={query.error} retry={query.refetch} />
  }

  return (
    <Frame header={header} footer={footer}>
      <OfflineBanner />
      <FlatList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => renderItem(item, items[index - 1])}
        contentContainerStyle={padding}
        ItemSeparatorComponent={Gap}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={6}
        windowSize={9}
        onEndReached={loadMore}
        onEndReachedThreshold={1.5}
        refreshControl={
          <RefreshControl
            refreshing={pulling}
            onRefresh={pull}
            tintColor={palette.accent}
            colors={[palette.accent]}
          />
        }
        ListHeaderComponent={
          <View className="gap-4 pb-4">
            {top}
            {room && <LockNotice room={room} />}
          </View>
        }
        ListEmptyComponent={placeholder()}
        ListFooterComponent={data && <NextPage query={query} />}
      />
    </Frame>
  )
}

const Gap = () => <View className="h-3" />

function NextPage({
  query,
}: {
  query: Pick<UseInfiniteQueryResult, 'isFetchingNextPage' | 'isFetchNextPageError'> & {
    fetchNextPage(): unknown
  }
}) {
  if (query.isFetchingNextPage) {
    return (
      <View className="pt-3">
        <CardSkeletons count={1} />
      </View>
    )
  }
  if (!query.isFetchNextPageError) return null
  return (
    <View className="items-center gap-2 pt-5">
      <Text variant="small" tone="muted">
        {t('common.moreFailed')}
      </Text>
      <Button small variant="tinted" label={t('common.tryAgain')} onPress={() => query.fetchNextPage()} />
    </View>
  )
}
