import type { Screens } from '../screens'

export type LiveParams = Record<never, never>

export const liveScreens: Screens<LiveParams> = {}
