import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { SECOND } from '@wlj/contract/time'
import { useEffect, useId, useState } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import { failedWith } from '@/src/services/api-error'
import { useOffline } from '@/src/services/connection'
import { VideoSurface } from './VideoSurface'

type Props = {
  title: string
  /** Called at the start and again after every error, since a URL is short-lived. */
  fetchUrl: () => Promise<string>
  /** A broadcast: it rejoins at the live edge, and never stops trying. */
  live?: boolean
  /** Goes full screen as soon as it plays. */
  fullScreen?: boolean
  onEnd?: () => void
  className?: string
}

const mostRetries = 2

/** Plays one video, from where it stopped after an error or a lost connection. Give it a `key` to change videos. */
export function VideoPlayer({ title, fetchUrl, live, fullScreen, onEnd, className }: Props) {
  const offline = useOffline()
  const focused = useIsFocused()
  const [attempt, setAttempt] = useState({ number: 0, startAt: 0, failures: 0, broken: false })
  const [stalled, setStalled] = useState(false)
  const link = useQuery({
    queryKey: ['video', useId(), attempt.number],
    queryFn: () => fetchUrl(),
    gcTime: 0,
    // A new URL would restart a video that is playing well.
    staleTime: Infinity,
    refetchOnReconnect: ({ state }) => state.data === undefined,
    meta: { paid: true },
  })

  const gaveUp = attempt.broken && !live && attempt.failures > mostRetries
  const tryAgain = () => setAttempt((last) => ({ ...last, number: last.number + 1, broken: false }))

  useEffect(() => {
    if (!attempt.broken || gaveUp || offline) return
    const timer = setTimeout(tryAgain, Math.min(attempt.failures - 1, 5) * SECOND)
    return () => clearTimeout(timer)
  }, [attempt, gaveUp, offline])

  function noteError(stoppedAt: number) {
    setAttempt((last) => ({
      ...last,
      broken: true,
      startAt: live ? 0 : stoppedAt,
      failures: stoppedAt > last.startAt + 1 ? 1 : last.failures + 1,
    }))
  }

  const url = attempt.broken ? undefined : link.data
  function notice() {
    if (url && !(stalled && offline)) return null
    if (offline || failedWith(link.error, 'offline'))
      return <Notice icon="wifi-off" text={t('media.connectToPlay')} />
    if (gaveUp || link.isError)
      return <Notice icon="alert-circle" text={t('media.cannotPlay')} retry={tryAgain} />
    return <ActivityIndicator aria-label={t('common.loading')} color="white" size="large" />
  }
  const cover = notice()

  return (
    <View
      role="group"
      aria-label={title}
      className={classes('aspect-video w-full overflow-hidden rounded-field bg-black', className)}
    >
      {url && (
        <VideoSurface
          key={attempt.number}
          url={url}
          live={live}
          startAt={attempt.startAt}
          active={focused}
          fullScreen={fullScreen && attempt.number === 0}
          onStall={setStalled}
          onError={noteError}
          onEnd={onEnd}
        />
      )}
      {cover && <View className="absolute inset-0 items-center justify-center bg-black/80">{cover}</View>}
    </View>
  )
}

function Notice({ icon, text, retry }: { icon: IconName; text: string; retry?: () => void }) {
  return (
    <View role="status" className="items-center gap-2 px-5">
      <Icon name={icon} size={28} tone="white" />
      <Text variant="strong" tone="white" className="text-center">
        {text}
      </Text>
      {retry && <Button small variant="outline" label={t('common.tryAgain')} onPress={retry} />}
    </View>
  )
}
