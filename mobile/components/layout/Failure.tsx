import { EmptyState } from '@/components/ui/EmptyState'
import { t } from '@/src/i18n'
import { failedWith } from '@/src/services/api-error'
import { describeFailure } from '@/src/services/failures'

/** Stands in for content that did not load, and says what to do. */
export function Failure({ error, retry }: { error: unknown; retry: () => unknown }) {
  if (failedWith(error, 'not_found')) {
    return <EmptyState icon="slash" tone="muted" title={t('common.goneTitle')} hint={error.message} />
  }
  const action = { label: t('common.tryAgain'), onPress: () => void retry() }
  return failedWith(error, 'offline') ? (
    <EmptyState
      icon="wifi-off"
      tone="muted"
      title={t('common.offlineTitle')}
      hint={t('common.offlineEmpty')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle"
      tone="warning"
      title={t('common.failedTitle')}
      hint={describeFailure(error)}
      action={action}
    />
  )
}
