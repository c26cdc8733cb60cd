import { AnswerScreen } from '@/components/features/expert/AnswerScreen'
import { InboxScreen } from '@/components/features/expert/InboxScreen'
import type { Screens } from '../screens'

export type ExpertParams = {
  Inbox: undefined
  Answer: { id: string }
}

export const expertScreens: Screens<ExpertParams> = {
  Inbox: InboxScreen,
  Answer: AnswerScreen,
}
