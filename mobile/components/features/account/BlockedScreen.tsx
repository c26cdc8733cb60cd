import { useMutation } from '@tanstack/react-query'
import type { BlockedPerson } from '@wlj/contract/community'
import { BackHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import type { ScreenProps } from '@/components/layout/routes'
import { Avatar } from '@/components/ui/Avatar'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { useRefreshWords } from '@/src/services/members-words'
import { usePages } from '@/src/services/pages'
import { listBlocked, unblock } from '@/src/services/safety'

export function BlockedScreen({ navigation }: ScreenProps<'Blocked'>) {
  const query = usePages(['blocked'], (cursor) => listBlocked({ cursor }), { persist: true })
  return (
    <PagedList
      query={query}
      header={<BackHeader title={t('safety.blockedPeople')} />}
      renderItem={(person) => <BlockedRow person={person} />}
      empty={{
        icon: 'shield',
        title: t('safety.nobodyBlocked'),
        hint: t('safety.nobodyBlockedHint'),
        action: {
          label: t('community.browse'),
          variant: 'tinted',
          onPress: () => navigation.navigate('Community'),
        },
      }}
    />
  )
}

function BlockedRow({ person }: { person: BlockedPerson }) {
  const lift = useMutation({ mutationFn: unblock, onSuccess: useRefreshWords() })
  return (
    <Card className="flex-row items-center p-4">
      <Avatar name={person.displayName} />
      <Text variant="strong" numberOfLines={2} className="flex-1">
        {person.displayName}
      </Text>
      <Button
        small
        variant="outline"
        label={t('safety.unblock')}
        loading={lift.isPending}
        onPress={() => lift.mutate(person.id)}
      />
    </Card>
  )
}
