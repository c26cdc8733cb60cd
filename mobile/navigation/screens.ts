import type { ComponentType } from 'react'
import type { ScreenProps } from '@/components/layout/routes'

/** One area's screens: a component for each name in its parameter list. */
export type Screens<Params> = {
  [Name in keyof Params & keyof ReactNavigation.RootParamList]: ComponentType<ScreenProps<Name>>
}
