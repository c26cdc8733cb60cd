import { useNavigation } from '@react-navigation/native'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { AnswerInput, questionLimits, type InboxQuestion } from '@wlj/contract/questions'
import { DraftScreen } from '@/components/layout/Drafts'
import { BackHeader } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { QuestionThread } from '@/components/layout/QuestionThread'
import type { ScreenProps } from '@/components/layout/routes'
import { Screen } from '@/components/layout/Screen'
import { useDraftForm } from '@/components/layout/use-draft-form'
import { Button } from '@/components/ui/Button'
import { TextField } from '@/components/ui/form/TextField'
import { Text } from '@/components/ui/Text'
import { defineDrafts } from '@/src/drafts/send'
import { t } from '@/src/i18n'
import { formatMoment } from '@/src/lib/format'
import { answerQuestion, getInboxQuestion, setClaimed } from '@/src/services/inbox'
import { useRefreshWords } from '@/src/services/members-words'
import { showToast } from '@/src/stores/toast'

const keyOf = (id: string) => ['questions', 'inbox', id]

/** A draft has its question's id, so what she wrote is there again when she claims it again. */
const answerDrafts = defineDrafts({
  name: 'answer',
  schema: AnswerInput,
  send: (answer, { id }) => answerQuestion(id, answer),
  changes: [['questions']],
})

function useClaim(id: string) {
  const client = useQueryClient()
  return useMutation({
    mutationFn: (claimed: boolean) => setClaimed(id, claimed),
    onSuccess: (question) => client.setQueryData(keyOf(id), question),
    // Also when another expert was quicker.
    onSettled: useRefreshWords(),
  })
}

export function AnswerScreen({ route }: ScreenProps<'Answer'>) {
  const { id } = route.params
  const query = useQuery({
    queryKey: keyOf(id),
    queryFn: () => getInboxQuestion(id),
    staleTime: 0,
    meta: { paid: true, persist: true },
  })
  return (
    <Loaded query={query} title={t('questions.question')}>
      {(question) =>
        question.claimEndsAt ? (
          <Answering question={question} until={question.claimEndsAt} />
        ) : (
          <Unclaimed question={question} />
        )
      }
    </Loaded>
  )
}

function Unclaimed({ question }: { question: InboxQuestion }) {
  const claim = useClaim(question.id)
  return (
    <Screen
      header={<BackHeader title={t('questions.question')} />}
      footer={
        question.state === 'open' && (
          <Button
            icon="bookmark"
            label={t('expert.claim')}
            loading={claim.isPending}
            onPress={() => claim.mutate(true)}
          />
        )
      }
    >
      <QuestionThread question={question} />
      {question.state === 'claimed' && <Text tone="warning">{t('expert.anothers')}</Text>}
    </Screen>
  )
}

function Answering({ question, until }: { question: InboxQuestion; until: string }) {
  const navigation = useNavigation()
  const claim = useClaim(question.id)
  const writing = useDraftForm(
    answerDrafts,
    { body: '' },
    {
      id: question.id,
      onSent() {
        showToast(t('expert.sent'))
        navigation.goBack()
      },
    },
  )
  const time = formatMoment(until, { weekday: 'long', hour: 'numeric', minute: '2-digit' })
  return (
    <DraftScreen title={t('expert.answerTitle')} action={t('expert.send')} writing={writing}>
      <QuestionThread question={question} />
      <TextField
        multiline
        control={writing.form.control}
        name="body"
        label={t('expert.answer')}
        hint={[t('expert.yoursUntil', { time }), question.anonymous && t('expert.leaveNameOut')]
          .filter(Boolean)
          .join(' ')}
        most={questionLimits.answer}
      />
      <Button
        small
        variant="plain"
        label={t('expert.release')}
        loading={claim.isPending}
        onPress={() => claim.mutate(false)}
      />
    </DraftScreen>
  )
}
