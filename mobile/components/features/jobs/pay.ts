import type { JobPreview } from '@wlj/contract/jobs'
import { t } from '@/src/i18n'
import { formatMoney } from '@/src/lib/format'

/** The pay range in words, or null where the job states none. */
export function formatPay({ payMin, payMax, currency }: Pick<JobPreview, 'payMin' | 'payMax' | 'currency'>) {
  const money = (amount: number) => formatMoney(amount, currency)
  if (payMin === null) return payMax === null ? null : t('jobs.payUpTo', { amount: money(payMax) })
  if (payMax === null) return t('jobs.payFrom', { amount: money(payMin) })
  return payMin === payMax ? money(payMin) : `${money(payMin)} – ${money(payMax)}`
}
