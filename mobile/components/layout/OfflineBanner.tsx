import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { useOffline } from '@/src/services/connection'

export function OfflineBanner() {
  if (!useOffline()) return null
  return (
    <View
      role="status"
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-warning-tint px-5 py-2"
    >
      <Icon name="wifi-off" size={14} tone="warning" />
      <Text variant="caption" tone="warning" className="font-bold">
        {t('common.offline')}
      </Text>
      <Text variant="caption" tone="warning">
        {t('common.offlineHint')}
      </Text>
    </View>
  )
}
