import { useNavigation } from '@react-navigation/native'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import type { Question } from '@wlj/contract/questions'
import { View } from 'react-native'
import { BackHeader } from '@/components/layout/Headers'
import { ItemMenu } from '@/components/layout/ItemMenu'
import { Loaded } from '@/components/layout/Loaded'
import { LockNotice } from '@/components/layout/LockNotice'
import { QuestionThread } from '@/components/layout/QuestionThread'
import type { ScreenProps } from '@/components/layout/routes'
import { Screen } from '@/components/layout/Screen'
import { Fact } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { Chip } from '@/components/ui/Chips'
import { confirm } from '@/components/ui/Confirm'
import { Row, RowGroup } from '@/components/ui/Row'
import { t } from '@/src/i18n'
import { useRefreshWords } from '@/src/services/members-words'
import {
  closeQuestion,
  deleteQuestion,
  getOwnQuestion,
  getQuestion,
  setHelpful,
} from '@/src/services/questions'
import { QuestionCard } from './QuestionCard'

const ownKey = (id: string) => ['questions', 'mine', id]

export function QuestionScreen({ route }: ScreenProps<'Question'>) {
  const { id } = route.params
  const query = useQuery({
    queryKey: ['questions', 'everyone', id],
    queryFn: () => getQuestion(id),
    meta: { paid: true, persist: true },
  })
  return (
    <Loaded query={query} title={t('questions.question')}>
      {(question) =>
        question.locked ? (
          <Screen header={<BackHeader title={t('questions.question')} />}>
            <LockNotice room="questions" />
            <QuestionCard question={question} />
          </Screen>
        ) : (
          <Reading question={question} />
        )
      }
    </Loaded>
  )
}

/** Stays open to her when her subscription lapses. */
export function OwnQuestionScreen({ route }: ScreenProps<'OwnQuestion'>) {
  const { id } = route.params
  const query = useQuery({
    queryKey: ownKey(id),
    queryFn: () => getOwnQuestion(id),
    staleTime: 0,
    meta: { persist: true },
  })
  return (
    <Loaded query={query} title={t('questions.question')}>
      {(question) => <Reading question={question} />}
    </Loaded>
  )
}

function Reading({ question }: { question: Question }) {
  const { id, mine, state, answer } = question
  const navigation = useNavigation()
  const client = useQueryClient()
  const refresh = useRefreshWords()
  function onSuccess(changed: Question) {
    client.setQueryData(ownKey(id), changed)
    refresh()
  }
  const mark = useMutation({
    mutationFn: (helpful: boolean) => setHelpful(id, helpful),
    scope: { id },
    onSuccess,
  })
  const close = useMutation({ mutationFn: () => closeQuestion(id), onSuccess })
  const helpful = mark.isPending ? mark.variables : answer?.helpful === true

  async function confirmClose() {
    const action = t('questions.close')
    if (await confirm({ title: t('questions.closeTitle'), message: t('questions.closeHint'), action }))
      close.mutate()
  }

  return (
    <Screen
      header={
        <BackHeader title={t('questions.question')}>
          <ItemMenu type="question" item={question} remove={deleteQuestion} onGone={navigation.goBack} />
        </BackHeader>
      }
    >
      <QuestionThread question={question}>
        {mine ? (
          <View className="flex-row">
            <Chip
              icon="thumbs-up"
              label={t(helpful ? 'questions.markedHelpful' : 'questions.markHelpful')}
              selected={helpful}
              onPress={() => mark.mutate(!helpful)}
            />
          </View>
        ) : (
          helpful && <Fact icon="thumbs-up" tone="staff" label={t('questions.askerFoundHelpful')} />
        )}
      </QuestionThread>
      {(state === 'open' || state === 'claimed') && (
        <RowGroup>
          <Row
            icon="clock"
            tone="muted"
            title={t(state === 'open' ? 'questions.waiting' : 'questions.beingAnswered')}
            hint={t('questions.waitingHint')}
          />
        </RowGroup>
      )}
      {mine && state !== 'closed' && (
        <Button
          variant="outline"
          label={t('questions.close')}
          loading={close.isPending}
          onPress={confirmClose}
        />
      )}
    </Screen>
  )
}
