import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { sessionTimes, type JoinWindow, type LiveSession } from '@wlj/contract/live'
import { Button, type ButtonProps } from '@/components/ui/Button'
import { confirm } from '@/components/ui/Confirm'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { giveUpSeat, takeSeat, useRefreshLive } from '@/src/services/live'
import { useReminderSetting } from '@/src/services/reminders'
import { useJoinWindow } from './use-by-clock'
import { formatWhen } from './when'

export function SeatControls({ session }: { session: LiveSession }) {
  const window = useJoinWindow(session)
  const { offerOnce } = useReminderSetting()
  // A full session can still be tried, since a seat may have been given up since it loaded.
  const register = useMutation({
    mutationFn: takeSeat,
    onSuccess: () => offerOnce(),
    onSettled: useRefreshLive(),
  })

  if (!session.registered) {
    return (
      <>
        {window === 'over' && <WindowHint session={session} window={window} />}
        <Button
          label={t('live.register')}
          disabled={window === 'over'}
          loading={register.isPending}
          onPress={() => register.mutate(session.id)}
        />
      </>
    )
  }
  return (
    <>
      <WindowHint session={session} window={window} />
      <JoinButton id={session.id} disabled={window !== 'open'} />
      <GiveUpButton id={session.id} />
    </>
  )
}

export function WindowHint({ session, window }: { session: LiveSession; window: JoinWindow }) {
  if (window === 'open') return null
  const when = formatWhen(new Date(sessionTimes(session).opens))
  return (
    <Text variant="small" tone="muted" className="text-center">
      {window === 'early' ? t('live.opensAt', { when }) : t('live.tooLate')}
    </Text>
  )
}

export function JoinButton({
  id,
  ...look
}: { id: string } & Pick<ButtonProps, 'disabled' | 'variant' | 'grow'>) {
  const { navigate } = useNavigation()
  return (
    <Button icon="video" label={t('live.join')} onPress={() => navigate('LivePlayer', { id })} {...look} />
  )
}

export function GiveUpButton({ id }: { id: string }) {
  const giveUp = useMutation({ mutationFn: giveUpSeat, onSuccess: useRefreshLive() })
  async function ask() {
    const question = { title: t('live.giveUpTitle'), message: t('live.giveUpHint'), action: t('live.giveUp') }
    if (await confirm({ ...question, destructive: true })) giveUp.mutate(id)
  }
  return <Button small variant="plain" label={t('live.giveUp')} loading={giveUp.isPending} onPress={ask} />
}
