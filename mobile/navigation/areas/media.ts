import type { Screens } from '../screens'

export type MediaParams = Record<never, never>

export const mediaScreens: Screens<MediaParams> = {}
