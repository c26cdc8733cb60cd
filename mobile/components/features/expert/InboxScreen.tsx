import type { InboxQuestion } from '@wlj/contract/questions'
import { View } from 'react-native'
import { Byline } from '@/components/layout/Byline'
import { TitleHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import type { ScreenProps } from '@/components/layout/routes'
import { Badge } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { listInbox } from '@/src/services/inbox'
import { usePages } from '@/src/services/pages'

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const query = usePages(['questions', 'inbox'], (cursor) => listInbox({ cursor }), {
    persist: true,
    paid: true,
  })
  return (
    <PagedList
      query={query}
      top={
        <TitleHeader back staff eyebrow={t('expert.oldestFirst')} title={t('expert.inbox')} icon="inbox" />
      }
      renderItem={(question) => (
        <InboxCard question={question} onPress={() => navigation.navigate('Answer', { id: question.id })} />
      )}
      empty={{ icon: 'inbox', tone: 'staff', title: t('expert.emptyTitle'), hint: t('expert.emptyHint') }}
    />
  )
}

function InboxCard({ question, onPress }: { question: InboxQuestion; onPress: () => void }) {
  return (
    <Card label={question.title} onPress={onPress}>
      <View className="flex-row flex-wrap gap-2">
        <Badge label={question.topic} />
        {question.claimEndsAt && <Badge tone="staff" icon="bookmark" label={t('expert.yours')} />}
        {question.anonymous && <Badge tone="muted" icon="eye-off" label={t('questions.anonymous')} />}
      </View>
      <Text variant="strong">{question.title}</Text>
      <Byline small item={question} />
    </Card>
  )
}
