import { EditScreen } from '@/components/layout/EditScreen'
import { useLeaveGuard } from '@/components/layout/use-leave-guard'
import { t } from '@/src/i18n'
import { useRefreshWords } from '@/src/services/members-words'
import { ProfileFields, useProfileForm } from './ProfileFields'

export function EditProfileScreen() {
  const refresh = useRefreshWords()
  const { form, saving, submit } = useProfileForm(onSaved)
  const leave = useLeaveGuard(form.formState.isDirty)

  function onSaved() {
    refresh()
    leave()
  }

  return (
    <EditScreen title={t('account.editProfile')} saving={saving} onSave={submit}>
      <ProfileFields form={form} />
    </EditScreen>
  )
}
