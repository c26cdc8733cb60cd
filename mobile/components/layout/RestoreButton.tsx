import { Button } from '@/components/ui/Button'
import { useRestore } from '@/src/gate/hooks'
import { t } from '@/src/i18n'
import type { Billing } from '@/src/platform/billing'

export function RestoreButton({ billing }: { billing: Billing }) {
  const restore = useRestore(billing)
  return (
    <Button
      small
      variant="plain"
      label={t('gate.restore.action')}
      loading={restore.isPending}
      onPress={() => restore.mutate()}
    />
  )
}
