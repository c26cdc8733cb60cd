import type { QuestionPage } from '@wlj/contract/questions'
import { View } from 'react-native'
import { LockMark, RoomCard } from '@/components/layout/RoomCard'
import { Badge, Fact } from '@/components/ui/Badge'
import { HiddenText } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatAge } from '@/src/lib/format'
import type { Listed } from '@/src/services/pages'

export function QuestionCard({ question }: { question: Listed<QuestionPage> }) {
  const name = question.locked
    ? t('questions.about', { topic: question.topic.toLowerCase() })
    : question.title
  return (
    <RoomCard room="questions" name={name} locked={question.locked}>
      <View className="flex-row items-center justify-between gap-3">
        <Badge label={question.topic} />
        {question.locked && <LockMark />}
      </View>
      {question.locked ? (
        <View className="gap-1.5">
          <Text variant="strong">{name}</Text>
          <HiddenText seed={question.id} lines={2} />
        </View>
      ) : (
        <View className="gap-1">
          <Text variant="strong">{question.title}</Text>
          {question.body !== '' && (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {question.body}
            </Text>
          )}
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-line pt-3">
        {question.answered ? (
          <Fact icon="check-circle" tone="accent" label={t('questions.answered')} />
        ) : (
          <Fact icon="clock" label={t('questions.waiting')} />
        )}
        <Text variant="caption" tone="muted">
          {formatAge(question.createdAt)}
        </Text>
      </View>
    </RoomCard>
  )
}
