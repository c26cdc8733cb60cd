import { QuestionInput, questionTopics } from '@wlj/contract/questions'
import { z } from 'zod'
import { defineDrafts } from '@/src/drafts/send'
import { t } from '@/src/i18n'
import { askQuestion } from '@/src/services/questions'

export const questionDrafts = defineDrafts({
  name: 'question',
  schema: QuestionInput.extend({
    topic: z.string().pipe(z.enum(questionTopics, t('questions.chooseTopic'))),
  }),
  send: (question, { clientId }) => askQuestion({ ...question, clientId }),
  changes: [['questions']],
})
