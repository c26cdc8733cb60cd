/** The one source of the look. Tailwind, Paper and the navigator are all fed from here. */

const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  field: '#F3F4F6',
  line: '#E4E4E7',
  ink: '#18181B',
  muted: '#52525B',
  accent: '#047857',
  accentTint: '#ECFDF5',
  accentFrom: '#047857',
  accentTo: '#065F46',
  onAccent: '#FFFFFF',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  staff: '#0F766E',
  staffTint: '#F0FDFA',
  glass: '#FFFFFFD9',
  glow: '#04785740',
}

export type Palette = typeof light

const dark: Palette = {
  page: '#09090B',
  card: '#18181B',
  field: '#27272A',
  line: '#27272A',
  ink: '#FAFAFA',
  muted: '#A1A1AA',
  accent: '#34D399',
  accentTint: '#10B9811F',
  accentFrom: '#10B981',
  accentTo: '#059669',
  onAccent: '#09090B',
  warning: '#F59E0B',
  warningTint: '#F59E0B1F',
  danger: '#F87171',
  dangerTint: '#F871711F',
  staff: '#14B8A6',
  staffTint: '#14B8A61F',
  glass: '#18181BD9',
  glow: '#10B98133',
}

export const palettes = { light, dark }

/** Grounds for white text, the same in both schemes. */
export const heroGradient = ['#047857', '#053B2E'] as const
export const coverGradients = [
  ['#047857', '#064E3B'],
  ['#0F766E', '#134E4A'],
  ['#0369A1', '#1E3A8A'],
  ['#7C3AED', '#3B1A80'],
  ['#BE185D', '#701A45'],
  ['#C2410C', '#7C2D12'],
] as const

export const fonts = {
  normal: 'BeVietnamPro_400Regular',
  medium: 'BeVietnamPro_500Medium',
  semibold: 'BeVietnamPro_600SemiBold',
  bold: 'BeVietnamPro_700Bold',
  extrabold: 'BeVietnamPro_800ExtraBold',
}

/** Size and line height, in points. */
export const typeScale = {
  xs: [12, 18],
  sm: [14, 21],
  base: [16, 24],
  lg: [18, 25],
  xl: [20, 27],
  '2xl': [24, 31],
  '3xl': [28, 35],
  '4xl': [32, 39],
} satisfies Record<string, [number, number]>

export const gutter = 20
export const nowPlaying = { height: 60, gap: 8 }
export const tabBar = { height: 74, gap: 12 }
