import { AccountScreen } from '@/components/features/account/AccountScreen'
import type { Screens } from '../screens'

export type AccountParams = {
  Account: undefined
}

export const accountScreens: Screens<AccountParams> = {
  Account: AccountScreen,
}
