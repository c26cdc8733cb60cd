import { useColorScheme } from 'react-native'
import { palettes } from './tokens'

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light')

/** For props that take a colour. Views and text use class names instead. */
export const usePalette = () => palettes[useScheme()]

export type Tone = 'accent' | 'muted' | 'warning' | 'danger' | 'staff'
