import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { t } from '@/src/i18n'
import { BackHeader } from './Headers'
import { Screen } from './Screen'

type Props = { title: string; saving: boolean; onSave: () => void; children: ReactNode }

export function EditScreen({ title, saving, onSave, children }: Props) {
  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={<Button label={t('common.save')} loading={saving} onPress={onSave} />}
    >
      {children}
    </Screen>
  )
}
