import { useMutation } from '@tanstack/react-query'
import { CommentEdit, communityLimits, PostEdit } from '@wlj/contract/community'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { EditScreen } from '@/components/layout/EditScreen'
import type { ScreenProps } from '@/components/layout/routes'
import { useLeaveGuard } from '@/components/layout/use-leave-guard'
import { TextField } from '@/components/ui/form/TextField'
import { useSchemaForm } from '@/components/ui/form/use-schema-form'
import { t } from '@/src/i18n'
import { editComment, editPost } from '@/src/services/community'
import { useRefreshWords } from '@/src/services/members-words'
import { PostFields } from './PostFields'

function useSaving<Edit extends FieldValues>(
  form: UseFormReturn<Edit, unknown, Edit>,
  mutationFn: (edit: Edit) => Promise<unknown>,
) {
  const leave = useLeaveGuard(form.formState.isDirty)
  const refresh = useRefreshWords()
  const save = useMutation({
    mutationFn,
    onSuccess() {
      refresh()
      leave()
    },
  })
  return { saving: save.isPending, onSave: form.handleSubmit((edit) => save.mutate(edit)) }
}

export function EditPostScreen({ route }: ScreenProps<'EditPost'>) {
  const { id, kind, text } = route.params
  const form = useSchemaForm(PostEdit, { kind, text })
  return (
    <EditScreen title={t('community.editPost')} {...useSaving(form, (edit) => editPost(id, edit))}>
      <PostFields control={form.control} kind="kind" text="text" />
    </EditScreen>
  )
}

export function EditCommentScreen({ route }: ScreenProps<'EditComment'>) {
  const { id, text } = route.params
  const form = useSchemaForm(CommentEdit, { text })
  return (
    <EditScreen title={t('community.editComment')} {...useSaving(form, (edit) => editComment(id, edit))}>
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('community.comment')}
        most={communityLimits.commentText}
      />
    </EditScreen>
  )
}
