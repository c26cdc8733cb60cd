import { QuestionsScreen } from '@/components/features/questions/QuestionsScreen'
import type { Screens } from '../screens'

export type QuestionsParams = {
  Questions: undefined
}

export const questionsScreens: Screens<QuestionsParams> = {
  Questions: QuestionsScreen,
}
