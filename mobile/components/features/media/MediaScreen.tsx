import { mediaKinds, type MediaQuery } from '@wlj/contract/media'
import { useState } from 'react'
import { View } from 'react-native'
import { RoomHeader } from '@/components/layout/Headers'
import { noMatches } from '@/components/layout/no-matches'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons } from '@/components/layout/routes'
import { Chip, ChipRail, Choices } from '@/components/ui/Chips'
import type { EmptyStateProps } from '@/components/ui/EmptyState'
import { SearchField } from '@/components/ui/SearchField'
import { t } from '@/src/i18n'
import { listMediaItems, listSavedItems } from '@/src/services/media'
import { usePages } from '@/src/services/pages'
import { MediaCard } from './MediaCard'

const kinds = [
  { value: undefined, label: t('common.all') },
  ...mediaKinds.map((kind) => ({ value: kind, label: t(`media.shelves.${kind}`) })),
]

export function MediaScreen() {
  const [saved, setSaved] = useState(false)
  const [filters, setFilters] = useState<MediaQuery>({})
  const filtered = Object.values(filters).some(Boolean)
  const query = usePages(
    ['media-items', saved ? 'saved' : 'all', filters],
    (cursor) => (saved ? listSavedItems : listMediaItems)({ ...filters, cursor }),
    { persist: !filters.q, paid: true },
  )

  function empty(): EmptyStateProps {
    if (filtered) return noMatches(() => setFilters({}))
    if (!saved) return { icon: roomIcons.media, title: t('media.emptyTitle'), hint: t('media.emptyHint') }
    const action = { label: t('media.browse'), onPress: () => setSaved(false) }
    return { icon: 'bookmark', title: t('media.nothingSaved'), hint: t('media.nothingSavedHint'), action }
  }

  return (
    <PagedList
      room="media"
      query={query}
      top={
        <>
          <RoomHeader room="media" />
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <SearchField
                label={t('media.search')}
                value={filters.q ?? ''}
                onSearch={(q) => setFilters({ ...filters, q: q || undefined })}
              />
            </View>
            <Chip
              icon="bookmark"
              label={t('media.saved')}
              selected={saved}
              onPress={() => setSaved(!saved)}
            />
          </View>
          <ChipRail>
            <Choices
              choices={kinds}
              value={filters.kind}
              onChange={(kind) => setFilters({ ...filters, kind })}
            />
          </ChipRail>
        </>
      }
      renderItem={(item) => <MediaCard item={item} />}
      empty={empty()}
    />
  )
}
