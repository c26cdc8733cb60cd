import { PlayerScreen } from '@/components/features/live/PlayerScreen'
import { SessionScreen } from '@/components/features/live/SessionScreen'
import type { Screens } from '../screens'

export type LiveParams = {
  Session: { id: string }
  LivePlayer: { id: string }
}

export const liveScreens: Screens<LiveParams> = {
  Session: SessionScreen,
  LivePlayer: PlayerScreen,
}
