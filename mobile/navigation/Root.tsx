import { QueryClientProvider, useQuery } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import type { Me } from '@wlj/contract/account'
import { useEffect, useState } from 'react'
import { DeletionAddressScreen, DeletionPendingScreen } from '@/components/features/account/DeletionScreens'
import { ProfileSetupScreen } from '@/components/features/account/ProfileSetupScreen'
import { SuspendedScreen } from '@/components/features/account/SuspendedScreen'
import { WelcomeScreen } from '@/components/features/welcome/WelcomeScreen'
import { Failure } from '@/components/layout/Failure'
import { Screen } from '@/components/layout/Screen'
import { Button } from '@/components/ui/Button'
import { CardSkeletons } from '@/components/ui/Skeleton'
import { GateProvider } from '@/src/gate/GateProvider'
import { useVerdict } from '@/src/gate/hooks'
import { t } from '@/src/i18n'
import { useDeletionAddress } from '@/src/platform/deletion-address'
import { meQuery, signOut } from '@/src/services/account'
import { accountClosed } from '@/src/services/http'
import { MeContext } from '@/src/services/me'
import { persistenceIn } from '@/src/services/persistence'
import { createQueryClient } from '@/src/services/query-client'
import { useLogin, type ActiveLogin } from '@/src/stores/login'
import { MemberStack } from './MemberStack'

/** Who is signed in picks the screens; nothing redirects. */
export function Root() {
  const login = useLogin((state) => state.login)
  return login ? <SignedIn key={login.token} login={login} /> : <SignedOut />
}

function useOwnQueryClient() {
  const [client] = useState(createQueryClient)
  useEffect(() => () => client.clear(), [client])
  return client
}

function SignedOut() {
  return (
    <QueryClientProvider client={useOwnQueryClient()}>
      <WelcomeScreen />
    </QueryClientProvider>
  )
}

function SignedIn({ login }: { login: ActiveLogin }) {
  const [persistence] = useState(() => persistenceIn(login.storage))
  return (
    <PersistQueryClientProvider client={useOwnQueryClient()} persistOptions={persistence}>
      <GateProvider login={login}>
        <OnceKnown />
      </GateProvider>
    </PersistQueryClientProvider>
  )
}

function OnceKnown() {
  const { data: me, error, refetch } = useQuery(meQuery)
  useEffect(() => accountClosed.listen(() => void refetch({ cancelRefetch: false })), [refetch])
  if (me) {
    return (
      <MeContext value={me}>
        <HerScreens me={me} />
      </MeContext>
    )
  }
  return (
    <Screen footer={error && <Button variant="outline" label={t('account.signOut')} onPress={signOut} />}>
      {error ? <Failure error={error} retry={refetch} /> : <CardSkeletons />}
    </Screen>
  )
}

function HerScreens({ me }: { me: Me }) {
  const [isNew] = useState(!me.womanConfirmed)
  const open = useVerdict() === 'open'
  const cameToDelete = useDeletionAddress()
  if (me.deletionRequestedAt) return <DeletionPendingScreen requestedAt={me.deletionRequestedAt} />
  if (cameToDelete) return <DeletionAddressScreen />
  if (me.suspendedAt) return <SuspendedScreen />
  if (!me.womanConfirmed) return <ProfileSetupScreen />
  return <MemberStack startOnPaywall={isNew && !open} />
}
