import { useMutation } from '@tanstack/react-query'
import type { LiveSession } from '@wlj/contract/live'
import { Platform, ScrollView, Share, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { confirm } from '@/components/ui/Confirm'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { endBroadcast, startBroadcast, useRefreshLive } from '@/src/services/live'
import { JoinButton, WindowHint } from './SeatControls'
import { useJoinWindow } from './use-by-clock'

export function HostControls({ session }: { session: LiveSession }) {
  const window = useJoinWindow(session)
  const refresh = useRefreshLive()
  const start = useMutation({ mutationFn: startBroadcast, onSettled: refresh })
  const end = useMutation({ mutationFn: endBroadcast, onSettled: refresh })
  const onAir = session.state === 'live'

  async function askToEnd() {
    const question = { title: t('live.endTitle'), message: t('live.endHint'), action: t('live.end') }
    if (await confirm({ ...question, destructive: true })) end.mutate(session.id)
  }

  return (
    <>
      <WindowHint session={session} window={window} />
      <Button
        icon={onAir ? 'link' : 'radio'}
        variant={onAir ? 'tinted' : 'primary'}
        label={onAir ? t('live.showAddress') : t('live.goLive')}
        disabled={window !== 'open'}
        loading={start.isPending}
        onPress={() => start.mutate(session.id)}
      />
      {onAir && (
        <View className="flex-row gap-2">
          <Button grow variant="danger" label={t('live.end')} loading={end.isPending} onPress={askToEnd} />
          <JoinButton grow id={session.id} />
        </View>
      )}
      {start.data && <AddressSheet address={start.data.broadcastUrl} onClose={start.reset} />}
    </>
  )
}

function AddressSheet({ address, onClose }: { address: string; onClose: () => void }) {
  return (
    <Sheet title={t('live.address')} onClose={onClose}>
      <ScrollView contentContainerStyle={{ gap: 16 }}>
        <Text tone="muted">{t('live.addressHint')}</Text>
        <View className="rounded-row bg-field p-4">
          <Text selectable variant="caption">
            {address}
          </Text>
        </View>
        {Platform.OS !== 'web' && (
          <Button
            icon="share-2"
            label={t('live.shareAddress')}
            onPress={() => Share.share({ message: address })}
          />
        )}
      </ScrollView>
    </Sheet>
  )
}
