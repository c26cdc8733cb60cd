import { useController } from 'react-hook-form'
import { DraftScreen } from '@/components/layout/Drafts'
import type { ScreenProps } from '@/components/layout/routes'
import { useDraftForm } from '@/components/layout/use-draft-form'
import { t } from '@/src/i18n'
import { PhotosField, useAddingPhotos } from './PhotosField'
import { postDrafts } from './post-drafts'
import { PostFields } from './PostFields'

export function ComposeScreen({ route, navigation }: ScreenProps<'Compose'>) {
  const showFeed = () => navigation.popTo('Community', { show: 'everyone', postedAt: Date.now() })
  const writing = useDraftForm(
    postDrafts,
    { kind: 'self', text: '', photos: [] },
    { id: route.params?.draftId, onSent: showFeed, onKept: showFeed },
  )
  const { control } = writing.form
  const { field: photos } = useController({ control, name: 'photos' })
  const adding = useAddingPhotos()
  return (
    <DraftScreen
      title={t('community.newPost')}
      action={t('community.publish')}
      writing={{ ...writing, sending: writing.sending || adding }}
    >
      <PostFields control={control} kind="kind" text="text" />
      <PhotosField photos={photos.value} onChange={photos.onChange} />
    </DraftScreen>
  )
}
