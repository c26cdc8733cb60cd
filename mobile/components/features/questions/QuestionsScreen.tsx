import type { OwnQuestionPage, QuestionPage } from '@wlj/contract/questions'
import { UnsentDrafts } from '@/components/layout/Drafts'
import { RoomHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons, type ScreenProps } from '@/components/layout/routes'
import { useOpenPaid } from '@/components/layout/use-open-paid'
import { Button } from '@/components/ui/Button'
import { ChipRail, Choices } from '@/components/ui/Chips'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { usePages } from '@/src/services/pages'
import { listOwnQuestions, listQuestions } from '@/src/services/questions'
import { questionDrafts } from './question-drafts'
import { QuestionCard } from './QuestionCard'

const views = (['everyone', 'mine'] as const).map((value) => ({
  value,
  label: t(`questions.views.${value}`),
}))

export function QuestionsScreen({ route, navigation }: ScreenProps<'Questions'>) {
  const show = route.params?.show ?? 'everyone'
  const everyones = show === 'everyone'
  const query = usePages<QuestionPage | OwnQuestionPage>(
    ['questions', show],
    (cursor) => (everyones ? listQuestions : listOwnQuestions)({ cursor }),
    { persist: true, paid: everyones },
  )
  const openPaid = useOpenPaid()
  const ask = () => openPaid({ room: 'questions', to: { screen: 'Ask' } })

  return (
    <PagedList
      room={everyones ? 'questions' : undefined}
      query={query}
      top={
        <>
          <RoomHeader room="questions" back />
          <ChipRail>
            <Choices choices={views} value={show} onChange={(show) => navigation.setParams({ show })} />
          </ChipRail>
          <UnsentDrafts
            kind={questionDrafts}
            summary={({ title }) => <Text variant="strong">{title}</Text>}
            onEdit={({ id }) => navigation.navigate('Ask', { draftId: id })}
          />
        </>
      }
      renderItem={(question) => <QuestionCard question={question} />}
      empty={{
        icon: roomIcons.questions,
        title: t(`questions.empty.${show}`),
        hint: t('questions.emptyHint'),
        action: { label: t('questions.askTitle'), variant: 'tinted', onPress: ask },
      }}
      footer={<Button icon="edit-3" label={t('questions.ask')} onPress={ask} />}
    />
  )
}
