import { AnswerScreen } from '@/components/features/expert/AnswerScreen'
import { InboxScreen } from '@/components/features/expert/InboxScreen'
import { HostedScreen } from '@/components/features/live/LiveScreen'
import type { Screens } from '../screens'

export type ExpertParams = {
  Inbox: undefined
  Answer: { id: string }
  Hosted: undefined
}

export const expertScreens: Screens<ExpertParams> = {
  Inbox: InboxScreen,
  Answer: AnswerScreen,
  Hosted: HostedScreen,
}
