import { mediaKinds } from '@wlj/contract/media'
import { useState } from 'react'
import { RoomHeader } from '@/components/layout/Headers'
import { noMatches } from '@/components/layout/no-matches'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons } from '@/components/layout/routes'
import { ChipRail, Choices, type Choice } from '@/components/ui/Chips'
import type { EmptyStateProps } from '@/components/ui/EmptyState'
import { SearchField } from '@/components/ui/SearchField'
import { t } from '@/src/i18n'
import { listMediaItems, listSavedItems } from '@/src/services/media'
import { usePages } from '@/src/services/pages'
import { MediaCard } from './MediaCard'

type Shelf = (typeof mediaKinds)[number] | 'saved' | undefined

const shelves: Choice<Shelf>[] = [
  { value: undefined, label: t('common.all') },
  { value: 'saved', label: t('media.saved'), icon: 'bookmark' },
  ...mediaKinds.map((kind) => ({ value: kind, label: t(`media.shelves.${kind}`) })),
]

export function MediaScreen() {
  const [shelf, setShelf] = useState<Shelf>()
  const [typed, setTyped] = useState('')
  const q = typed || undefined
  const query = usePages(
    ['media-items', shelf ?? 'all', typed],
    (cursor) =>
      shelf === 'saved' ? listSavedItems({ q, cursor }) : listMediaItems({ kind: shelf, q, cursor }),
    { persist: !q, paid: true },
  )

  function showAll() {
    setShelf(undefined)
    setTyped('')
  }
  function empty(): EmptyStateProps {
    if (q) return noMatches(showAll)
    if (shelf !== 'saved')
      return { icon: roomIcons.media, title: t('media.emptyTitle'), hint: t('media.emptyHint') }
    return {
      icon: 'bookmark',
      title: t('media.nothingSaved'),
      hint: t('media.nothingSavedHint'),
      action: { label: t('media.browse'), onPress: showAll },
    }
  }

  return (
    <PagedList
      room="media"
      query={query}
      top={
        <>
          <RoomHeader room="media" />
          <SearchField label={t('media.search')} value={typed} onSearch={setTyped} />
          <ChipRail>
            <Choices choices={shelves} value={shelf} onChange={setShelf} />
          </ChipRail>
        </>
      }
      renderItem={(item) => <MediaCard item={item} />}
      empty={empty()}
    />
  )
}
