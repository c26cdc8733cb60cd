import { RoomHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons } from '@/components/layout/routes'
import { t } from '@/src/i18n'
import { listQuestions } from '@/src/services/questions'
import { usePages } from '@/src/services/pages'
import { QuestionCard } from './QuestionCard'

export function QuestionsScreen() {
  const query = usePages(['questions'], (cursor) => listQuestions({ cursor }), { persist: true, paid: true })
  return (
    <PagedList
      room="questions"
      query={query}
      top={<RoomHeader room="questions" back />}
      renderItem={(question) => <QuestionCard question={question} />}
      empty={{ icon: roomIcons.questions, title: t('questions.emptyTitle'), hint: t('questions.emptyHint') }}
    />
  )
}
