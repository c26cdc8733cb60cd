import type { PostKind } from '@wlj/contract/community'
import { CommunityScreen } from '@/components/features/community/CommunityScreen'
import { ComposeScreen } from '@/components/features/community/ComposeScreen'
import { EditCommentScreen, EditPostScreen } from '@/components/features/community/EditScreens'
import { PostScreen } from '@/components/features/community/PostScreen'
import type { Screens } from '../screens'

export type CommunityParams = {
  Community: { show?: 'everyone' | 'posts' | 'comments'; postedAt?: number } | undefined
  Compose: { draftId: string } | undefined
  Post: { id: string }
  EditPost: { id: string; kind: PostKind; text: string }
  EditComment: { id: string; text: string }
}

export const communityScreens: Screens<CommunityParams> = {
  Community: CommunityScreen,
  Compose: ComposeScreen,
  Post: PostScreen,
  EditPost: EditPostScreen,
  EditComment: EditCommentScreen,
}
