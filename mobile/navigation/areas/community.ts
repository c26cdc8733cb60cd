import { CommunityScreen } from '@/components/features/community/CommunityScreen'
import type { Screens } from '../screens'

export type CommunityParams = {
  Community: undefined
}

export const communityScreens: Screens<CommunityParams> = {
  Community: CommunityScreen,
}
