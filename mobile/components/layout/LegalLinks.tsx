import { useQuery } from '@tanstack/react-query'
import { Linking, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { t } from '@/src/i18n'
import { appSettingsQuery } from '@/src/services/account'

/** The operator's terms and privacy pages, where the server names them. */
export function LegalLinks() {
  const { termsUrl, privacyUrl } = useQuery(appSettingsQuery).data ?? {}
  if (!termsUrl && !privacyUrl) return null
  return (
    <View className="flex-row flex-wrap justify-center">
      {termsUrl && (
        <Button small variant="plain" label={t('common.terms')} onPress={() => Linking.openURL(termsUrl)} />
      )}
      {privacyUrl && (
        <Button
          small
          variant="plain"
          label={t('common.privacy')}
          onPress={() => Linking.openURL(privacyUrl)}
        />
      )}
    </View>
  )
}
