import { t } from '@/src/i18n'
import { showToast } from '@/src/stores/toast'
import { ApiError, failedWith, isRefusal } from './api-error'

export const describeFailure = (error: unknown) =>
  error instanceof ApiError ? error.message : t('common.errors.unexpected')

/** A toast with Retry; a refusal gives its reason and no Retry. Failures that change the screen need neither. */
export function reportFailure(error: unknown, retry: () => unknown, message = describeFailure(error)) {
  if (failedWith(error, 'abandoned', 'subscription_required', 'account_suspended', 'deletion_pending')) return
  showToast(message, isRefusal(error) ? undefined : retry)
}
