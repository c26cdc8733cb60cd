import { View } from 'react-native'
import { TitleHeader } from '@/components/layout/Headers'
import { Screen } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { ToggleField } from '@/components/ui/form/ToggleField'
import { t } from '@/src/i18n'
import { signOut } from '@/src/services/account'
import { DeletionButton } from './DeletionScreens'
import { ProfileFields, useProfileForm } from './ProfileFields'

export function ProfileSetupScreen() {
  const { form, saving, submit } = useProfileForm()
  return (
    <Screen footer={<Button label={t('account.setup.submit')} loading={saving} onPress={submit} />}>
      <TitleHeader eyebrow={t('account.setup.eyebrow')} title={t('account.setup.title')} icon="user" />
      <ProfileFields form={form} />
      <ToggleField
        control={form.control}
        name="womanConfirmed"
        kind="checkbox"
        label={t('account.profile.woman')}
      />
      <View className="flex-row flex-wrap justify-center">
        <Button small variant="plain" label={t('account.signOut')} onPress={signOut} />
        <DeletionButton small variant="plain" />
      </View>
    </Screen>
  )
}
