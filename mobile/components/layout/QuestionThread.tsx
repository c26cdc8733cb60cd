import type { Question } from '@wlj/contract/questions'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { IconCircle } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatAge } from '@/src/lib/format'
import { Byline } from './Byline'

/** A question and its answer, as members and experts both read it. Children go under the answer. */
export function QuestionThread({ question, children }: { question: Question; children?: ReactNode }) {
  const { topic, state, anonymous, author, mine, title, body, answer } = question
  return (
    <>
      <View className="gap-3">
        <View className="flex-row flex-wrap gap-2">
          <Badge label={topic} />
          {state === 'closed' && <Badge tone="muted" label={t('questions.closed')} />}
          {anonymous && (author || mine) && (
            <Badge tone="muted" icon="eye-off" label={t('questions.anonymousToCommunity')} />
          )}
        </View>
        <Text variant="title" className="text-xl">
          {title}
        </Text>
        <Byline small item={question} />
        {body !== '' && <Text selectable>{body}</Text>}
      </View>
      {answer && (
        <View className="gap-3 rounded-card bg-staff-tint p-5">
          <View className="flex-row items-center gap-2">
            <IconCircle name="award" tone="staff" size={40} />
            <View className="flex-1">
              <Text variant="strong" tone="staff">
                {answer.expertName ?? t('questions.anExpert')}
              </Text>
              <Text variant="caption" tone="muted">
                {t('questions.expertsAnswer')} · {formatAge(answer.createdAt)}
              </Text>
            </View>
          </View>
          <Text selectable>{answer.body}</Text>
          {children}
        </View>
      )}
    </>
  )
}
