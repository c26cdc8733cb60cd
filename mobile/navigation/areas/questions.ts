import { AskScreen } from '@/components/features/questions/AskScreen'
import { OwnQuestionScreen, QuestionScreen } from '@/components/features/questions/QuestionScreen'
import { QuestionsScreen } from '@/components/features/questions/QuestionsScreen'
import type { Screens } from '../screens'

export type QuestionsParams = {
  Questions: { show?: 'everyone' | 'mine' } | undefined
  Ask: { draftId: string } | undefined
  Question: { id: string }
  OwnQuestion: { id: string }
}

export const questionsScreens: Screens<QuestionsParams> = {
  Questions: QuestionsScreen,
  Ask: AskScreen,
  Question: QuestionScreen,
  OwnQuestion: OwnQuestionScreen,
}
