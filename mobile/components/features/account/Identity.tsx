import { countryNames } from '@wlj/contract/countries'
import { View } from 'react-native'
import { Avatar } from '@/components/ui/Avatar'
import { Badge } from '@/components/ui/Badge'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { useMe } from '@/src/services/me'

export function Identity() {
  const { displayName, headline, country, role } = useMe()
  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={displayName} size={60} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {headline || countryNames[country ?? '']}
        </Text>
        {role !== 'member' && (
          <View className="pt-1.5">
            <Badge tone="staff" label={t(`account.roles.${role}`)} />
          </View>
        )}
      </View>
    </View>
  )
}
