import type { OwnPostPage, PostPage } from '@wlj/contract/community'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { UnsentDrafts } from '@/components/layout/Drafts'
import { RoomHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons, type ScreenProps } from '@/components/layout/routes'
import { useOpenPaid } from '@/components/layout/use-open-paid'
import { Button } from '@/components/ui/Button'
import { ChipRail, Choices } from '@/components/ui/Chips'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { listOwnComments, listOwnPosts, listPosts } from '@/src/services/community'
import { usePages } from '@/src/services/pages'
import { CommentCard } from './CommentCard'
import { KeptPhoto } from './PhotosField'
import { postDrafts } from './post-drafts'
import { PostCard } from './PostCard'

const views = (['everyone', 'posts', 'comments'] as const).map((value) => ({
  value,
  label: t(`community.views.${value}`),
}))

/** Her own posts and comments are listed apart, where she can delete them also after a lapse. */
export function CommunityScreen({ route, navigation }: ScreenProps<'Community'>) {
  const { show = 'everyone', postedAt } = route.params ?? {}
  const top = (
    <>
      <RoomHeader room="community" back />
      <ChipRail>
        <Choices choices={views} value={show} onChange={(show) => navigation.setParams({ show })} />
      </ChipRail>
      <UnsentDrafts
        kind={postDrafts}
        summary={(post) => <DraftSummary {...post} />}
        onEdit={({ id }) => navigation.navigate('Compose', { draftId: id })}
      />
    </>
  )
  if (show === 'comments')
    return <OwnComments top={top} onBrowse={() => navigation.setParams({ show: 'everyone' })} />
  // A new key starts the list at its top, where her new post is.
  return <Posts key={postedAt} top={top} everyones={show === 'everyone'} />
}

function Posts({ top, everyones }: { top: ReactNode; everyones: boolean }) {
  const query = usePages<PostPage | OwnPostPage>(
    ['posts', everyones ? 'everyone' : 'mine'],
    (cursor) => (everyones ? listPosts : listOwnPosts)({ cursor }),
    { persist: true, paid: everyones },
  )
  const openPaid = useOpenPaid()
  const compose = () => openPaid({ room: 'community', to: { screen: 'Compose' } })
  return (
    <PagedList
      room={everyones ? 'community' : undefined}
      query={query}
      top={top}
      renderItem={(post) => <PostCard post={post} />}
      empty={{
        icon: roomIcons.community,
        title: t(everyones ? 'community.emptyTitle' : 'community.noOwnPosts'),
        hint: t('community.emptyHint'),
        action: { label: t('community.writePost'), variant: 'tinted', onPress: compose },
      }}
      footer={<Button icon="edit-3" label={t('community.newPost')} onPress={compose} />}
    />
  )
}

function OwnComments({ top, onBrowse }: { top: ReactNode; onBrowse: () => void }) {
  const query = usePages(['comments', 'mine'], (cursor) => listOwnComments({ cursor }), { persist: true })
  return (
    <PagedList
      query={query}
      top={top}
      renderItem={(comment) => <CommentCard apart comment={comment} />}
      empty={{
        icon: 'message-circle',
        title: t('community.noOwnComments'),
        action: { label: t('community.browse'), variant: 'tinted', onPress: onBrowse },
      }}
    />
  )
}

function DraftSummary({ text, photos }: { text: string; photos: string[] }) {
  return (
    <>
      <Text numberOfLines={4}>{text}</Text>
      {photos.length > 0 && (
        <View className="flex-row gap-1.5">
          {photos.map((name, index) => (
            <KeptPhoto
              key={name}
              name={name}
              size={54}
              label={t('community.photos.one', { number: index + 1 })}
            />
          ))}
        </View>
      )}
    </>
  )
}
