import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin.js'

/** The phone's colours (LOOK.md) on a grey page, as [light, dark]. */
const palette = {
  page: ['#F4F4F5', '#09090B'],
  card: ['#FFFFFF', '#18181B'],
  field: ['#F3F4F6', '#27272A'],
  line: ['#E4E4E7', '#2E2E33'],
  ink: ['#18181B', '#FAFAFA'],
  muted: ['#52525B', '#A1A1AA'],
  accent: ['#047857', '#34D399'],
  'accent-tint': ['#ECFDF5', '#10B9811F'],
  'accent-from': ['#047857', '#10B981'],
  'accent-to': ['#065F46', '#059669'],
  'on-accent': ['#FFFFFF', '#09090B'],
  warning: ['#B45309', '#F59E0B'],
  'warning-tint': ['#FFFBEB', '#F59E0B1F'],
  danger: ['#B91C1C', '#F87171'],
  'danger-tint': ['#FEF2F2', '#F871711F'],
  staff: ['#0F766E', '#14B8A6'],
  'staff-tint': ['#F0FDFA', '#14B8A61F'],
  glow: ['#04785740', '#10B98133'],
} as const

const variables = (scheme: 0 | 1) =>
  Object.fromEntries(Object.entries(palette).map(([name, shades]) => [`--${name}`, shades[scheme]]))

export default {
  content: ['./index.html', './src/**/*.{ts,tsx}'],
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(palette).map((name) => [name, `var(--${name})`])),
      borderColor: { DEFAULT: 'var(--line)' },
      boxShadow: { glow: '0 4px 14px var(--glow)' },
      fontFamily: { sans: ['"Be Vietnam Pro"', 'system-ui', 'sans-serif'] },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(0),
        '@media (prefers-color-scheme: dark)': { ':root': variables(1) },
      }),
    ),
  ],
} satisfies Config
