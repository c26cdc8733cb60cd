import { useScheme } from './scheme'
import { palettes } from './tokens'

/** For props that take a colour. Views and text use class names instead. */
export const usePalette = () => palettes[useScheme()]

export type Tone = 'accent' | 'muted' | 'warning' | 'danger' | 'staff'
