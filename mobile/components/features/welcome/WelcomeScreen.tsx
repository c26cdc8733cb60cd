import { useMutation, useQuery } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { View } from 'react-native'
import { LegalLinks } from '@/components/layout/LegalLinks'
import { Screen } from '@/components/layout/Screen'
import { Badge } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { Bone, Skeleton } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { useDeletionAddress } from '@/src/platform/deletion-address'
import { askGoogleForIdToken } from '@/src/platform/google-sign-in'
import { googleClientId } from '@/src/platform/settings'
import { appSettingsQuery, signIn } from '@/src/services/account'
import { describeFailure } from '@/src/services/failures'
import { showToast } from '@/src/stores/toast'
import { WelcomeArt } from './WelcomeArt'

export function WelcomeScreen() {
  const cameToDelete = useDeletionAddress()
  return (
    <Screen>
      <WelcomeArt />
      <View className="gap-3">
        <Badge label={t('common.appName')} />
        <Text variant="display">{t(cameToDelete ? 'deletion.title' : 'welcome.headline')}</Text>
        <Text tone="muted">{t(cameToDelete ? 'deletion.signInFirst' : 'welcome.statement')}</Text>
      </View>
      <WaysIn />
      <LegalLinks />
    </Screen>
  )
}

function WaysIn() {
  const settings = useQuery(appSettingsQuery)
  if (settings.data) return settings.data.demo ? <DemoPeople /> : <GoogleButton />
  if (!settings.isError) {
    return (
      <Skeleton>
        <Bone className="h-14" />
      </Skeleton>
    )
  }
  return (
    <View className="gap-3">
      <Text variant="small" tone="warning">
        {describeFailure(settings.error)}
      </Text>
      <Button label={t('common.tryAgain')} onPress={() => settings.refetch()} />
    </View>
  )
}

function GoogleButton() {
  const login = useMutation({ mutationFn: signIn })
  const google = useMutation({
    mutationFn: askGoogleForIdToken,
    meta: { quiet: true },
    onSuccess: (idToken) => idToken && login.mutate(idToken),
    onError: (): void => showToast(t('welcome.googleFailed'), start),
  })
  const start = () => (googleClientId ? google.mutate(googleClientId) : showToast(t('welcome.googleMissing')))
  return <Button label={t('welcome.google')} loading={google.isPending || login.isPending} onPress={start} />
}

/** The stand-in maps these tokens to people with a history, and any other to a new visitor. */
const demoPeople = ['member', 'expert', 'admin'] as const

function DemoPeople() {
  const login = useMutation({ mutationFn: signIn })
  const as = (idToken: string) => !login.isPending && login.mutate(idToken)
  return (
    <View className="gap-3">
      <Text variant="small" tone="muted">
        <Text variant="label" tone="warning">
          {t('welcome.demo')}.
        </Text>{' '}
        {t('welcome.demoHint')}
      </Text>
      <Button
        label={t('welcome.visitor')}
        loading={login.isPending}
        onPress={() => as(`visitor-${randomUUID().slice(0, 8)}`)}
      />
      <View className="flex-row flex-wrap gap-2">
        {demoPeople.map((person) => (
          <Button
            key={person}
            small
            grow
            variant="outline"
            label={t(`welcome.people.${person}`)}
            onPress={() => as(person)}
          />
        ))}
      </View>
    </View>
  )
}
