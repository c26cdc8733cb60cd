import type { LiveSession } from '@wlj/contract/live'
import { View } from 'react-native'
import { VideoPlayer } from '@/components/layout/VideoPlayer'
import { IconCircle, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { fetchFileUrl } from '@/src/services/files'

/** Stands where the picture would be. */
export function EmptyStage({ icon, title, hint }: { icon: IconName; title: string; hint?: string }) {
  return (
    <View role="status" className="min-h-48 items-center justify-center gap-1 rounded-field bg-field p-5">
      <IconCircle name={icon} />
      <Text variant="strong" className="pt-1 text-center">
        {title}
      </Text>
      {hint && (
        <Text variant="small" tone="muted" className="text-center">
          {hint}
        </Text>
      )}
    </View>
  )
}

/** What is left of a session that is closed. */
export function Aftermath({ session: { state, title, recordingKey } }: { session: LiveSession }) {
  if (state === 'canceled') return <EmptyStage icon="slash" title={t('live.canceledHint')} />
  if (!recordingKey)
    return <EmptyStage icon="film" title={t('live.endedTitle')} hint={t('live.noRecording')} />
  return <VideoPlayer key={recordingKey} title={title} fetchUrl={() => fetchFileUrl(recordingKey)} />
}
