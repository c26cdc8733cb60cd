import type { RouteProp } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import type { IconName } from '@/components/ui/Icon'

/** Declared by `navigation/`, which screens may not import. */
type Params = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] }

export type ScreenProps<Name extends keyof Params> = {
  route: RouteProp<Params, Name>
  navigation: NativeStackNavigationProp<Params, Name>
}

/** A screen and its parameters. */
export type Target = {
  [Name in keyof Params]: undefined extends Params[Name]
    ? { screen: Name; params?: Params[Name] }
    : { screen: Name; params: Params[Name] }
}[Exclude<keyof Params, 'Paywall'>]

export const roomIcons = {
  learn: 'book-open',
  live: 'video',
  jobs: 'briefcase',
  media: 'headphones',
  questions: 'help-circle',
  community: 'users',
} satisfies Record<string, IconName>

export type Room = keyof typeof roomIcons

/** Something paid that she tapped: what the Paywall calls it, and where she lands once it is open. */
export type Wish = { room: Room; name?: string; to?: Target }
