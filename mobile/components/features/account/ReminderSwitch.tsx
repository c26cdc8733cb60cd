import { Linking } from 'react-native'
import { Row, RowGroup } from '@/components/ui/Row'
import { Toggle } from '@/components/ui/Toggle'
import { t } from '@/src/i18n'
import { useReminderSetting } from '@/src/services/reminders'

export function ReminderSwitch() {
  const { on = false, blocked, choose } = useReminderSetting()
  return (
    <RowGroup title={t('live.notifications')}>
      <Toggle label={t('live.reminders')} hint={t('live.remindersHint')} value={on} onChange={choose} />
      {blocked && (
        <Row
          icon="bell-off"
          tone="warning"
          title={t('live.openSettings')}
          hint={t('live.remindersBlocked')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </RowGroup>
  )
}
