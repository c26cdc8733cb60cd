import type { Screens } from '../screens'

export type ExpertParams = Record<never, never>

export const expertScreens: Screens<ExpertParams> = {}
