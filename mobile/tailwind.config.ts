import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin'
import { fonts, palettes, typeScale, type Palette } from './src/theme/tokens'

const mapEntries = <Value, Result>(
  object: Record<string, Value>,
  change: (key: string, value: Value) => [string, Result],
) => Object.fromEntries(Object.entries(object).map(([key, value]) => change(key, value)))

const dashed = (name: string) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)
const variables = (palette: Palette) => ({
  ':root': mapEntries(palette, (name, color) => [`--${dashed(name)}`, color]),
})

const gridSteps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 48, 56, 64,
]

export default {
  content: ['./{components,navigation}/**/*.{ts,tsx}', './App.tsx'],
  presets: [require('nativewind/preset')],
  // Each weight is a font of its own, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    // Text is in rem and space in px, so that larger text does not widen the gutters too.
    spacing: { px: '1px', ...Object.fromEntries(gridSteps.map((step) => [step, `${step * 4}px`])) },
    fontSize: mapEntries(typeScale, (name, [size, line]) => [name, [`${size / 16}rem`, `${line / 16}rem`]]),
    borderRadius: {
      none: '0px',
      sm: '6px',
      lg: '12px',
      row: '16px',
      field: '20px',
      card: '28px',
      full: '9999px',
    },
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...mapEntries(palettes.light, (name) => [dashed(name), `var(--${dashed(name)})`]),
    },
    extend: { fontFamily: fonts },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ...variables(palettes.light),
        '@media (prefers-color-scheme: dark)': variables(palettes.dark),
      }),
    ),
  ],
} satisfies Config
