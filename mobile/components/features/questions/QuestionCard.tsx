import { useNavigation } from '@react-navigation/native'
import type { Question, QuestionPage, QuestionPreview } from '@wlj/contract/questions'
import { View } from 'react-native'
import { LockMark, RoomCard } from '@/components/layout/RoomCard'
import { Badge, Fact } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { HiddenText } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatAge } from '@/src/lib/format'
import type { Listed } from '@/src/services/pages'

export function QuestionCard({ question }: { question: Listed<QuestionPage> }) {
  return question.locked ? <Preview question={question} /> : <Readable question={question} />
}

function Preview({ question }: { question: QuestionPreview }) {
  const { id, topic } = question
  const name =
    topic === 'Other' ? t('questions.aboutAnything') : t('questions.about', { topic: topic.toLowerCase() })
  return (
    <RoomCard locked room="questions" name={name} to={{ screen: 'Question', params: { id } }}>
      <View className="flex-row items-center justify-between gap-3">
        <Badge label={topic} />
        <LockMark />
      </View>
      <View className="gap-1.5">
        <Text variant="strong">{name}</Text>
        <HiddenText seed={id} lines={2} />
      </View>
      <Progress question={question} />
    </RoomCard>
  )
}

/** Not a `RoomCard`: her own questions open whether or not she subscribes. */
function Readable({ question }: { question: Question }) {
  const { navigate } = useNavigation()
  const { id, mine, topic, title, body, author, state } = question
  return (
    <Card label={title} onPress={() => navigate(mine ? 'OwnQuestion' : 'Question', { id })}>
      <View className="flex-row items-center justify-between gap-3">
        <Badge label={topic} />
        <Fact
          icon={question.anonymous ? 'eye-off' : 'user'}
          label={author?.displayName ?? t(mine ? 'questions.youAnonymously' : 'questions.anonymous')}
        />
      </View>
      <View className="gap-1">
        <Text variant="strong">{title}</Text>
        {body !== '' && (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {body}
          </Text>
        )}
      </View>
      {mine && question.answer && (
        <View className="rounded-row bg-staff-tint p-3">
          <Text variant="small" numberOfLines={3}>
            {question.answer.body}
          </Text>
        </View>
      )}
      <Progress question={question} closed={state === 'closed'} />
    </Card>
  )
}

function Progress({ question, closed }: { question: QuestionPreview; closed?: boolean }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-line pt-3">
      {question.answered ? (
        <Fact icon="check-circle" tone="accent" label={t('questions.answered')} />
      ) : (
        <Fact
          icon={closed ? 'x-circle' : 'clock'}
          label={t(closed ? 'questions.closed' : 'questions.waiting')}
        />
      )}
      <Text variant="caption" tone="muted">
        {formatAge(question.createdAt)}
      </Text>
    </View>
  )
}
