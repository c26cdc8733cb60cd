import { AccountScreen } from '@/components/features/account/AccountScreen'
import { BlockedScreen } from '@/components/features/account/BlockedScreen'
import { DeletionScreen } from '@/components/features/account/DeletionScreens'
import { EditProfileScreen } from '@/components/features/account/EditProfileScreen'
import type { Screens } from '../screens'

export type AccountParams = {
  Account: undefined
  EditProfile: undefined
  Blocked: undefined
  Deletion: undefined
}

export const accountScreens: Screens<AccountParams> = {
  Account: AccountScreen,
  EditProfile: EditProfileScreen,
  Blocked: BlockedScreen,
  Deletion: DeletionScreen,
}
