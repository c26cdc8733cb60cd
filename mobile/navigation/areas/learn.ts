import type { Screens } from '../screens'

export type LearnParams = Record<never, never>

export const learnScreens: Screens<LearnParams> = {}
