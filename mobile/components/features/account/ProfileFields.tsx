import { useMutation, useQueryClient } from '@tanstack/react-query'
import { ProfileInput, profileLimits } from '@wlj/contract/account'
import { TagsField } from '@/components/ui/form/TagsField'
import { TextField } from '@/components/ui/form/TextField'
import { useSchemaForm } from '@/components/ui/form/use-schema-form'
import { t } from '@/src/i18n'
import { meQuery, saveProfile } from '@/src/services/account'
import { useMe } from '@/src/services/me'
import { CountryField } from './CountryField'

/** Her profile as a form, filled with what the server already has. */
export function useProfileForm(onSaved?: () => void) {
  const { displayName, country, headline, skills, womanConfirmed } = useMe()
  const client = useQueryClient()
  const form = useSchemaForm(ProfileInput, {
    displayName,
    country: country ?? '',
    headline,
    skills,
    womanConfirmed,
  })
  const save = useMutation({
    mutationFn: saveProfile,
    onSuccess(me) {
      client.setQueryData(meQuery.queryKey, me)
      onSaved?.()
    },
  })
  return { form, saving: save.isPending, submit: form.handleSubmit((profile) => save.mutate(profile)) }
}

export function ProfileFields({ form: { control } }: Pick<ReturnType<typeof useProfileForm>, 'form'>) {
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t('account.profile.displayName')}
        most={profileLimits.displayName}
        autoComplete="name"
        autoCapitalize="words"
      />
      <CountryField control={control} name="country" label={t('account.profile.country')} />
      <TextField
        control={control}
        name="headline"
        label={t('account.profile.headline')}
        placeholder={t('account.profile.headlineExample')}
        most={profileLimits.headline}
      />
      <TagsField
        control={control}
        name="skills"
        label={t('account.profile.skills')}
        placeholder={t('account.profile.skillsExample')}
        most={profileLimits.skills}
      />
    </>
  )
}
