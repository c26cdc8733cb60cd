import { DefaultTheme, type Theme } from '@react-navigation/native'
import { useMemo } from 'react'
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'
import { useScheme } from './scheme'
import { fonts, palettes } from './tokens'

export function usePaperTheme() {
  const scheme = useScheme()
  return useMemo((): MD3Theme => {
    const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme
    const palette = palettes[scheme]
    const inverse = palettes[scheme === 'dark' ? 'light' : 'dark']
    return {
      ...base,
      fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: '400', letterSpacing: 0 } }),
      colors: {
        ...base.colors,
        primary: palette.accent,
        onPrimary: palette.onAccent,
        background: palette.page,
        surface: palette.card,
        onSurface: palette.ink,
        surfaceVariant: palette.field,
        onSurfaceVariant: palette.muted,
        outline: palette.line,
        error: palette.danger,
        inverseSurface: inverse.card,
        inverseOnSurface: inverse.ink,
        inversePrimary: inverse.accent,
        backdrop: '#00000099',
      },
    }
  }, [scheme])
}

export function useNavigationTheme() {
  const scheme = useScheme()
  return useMemo((): Theme => {
    const { accent, page, card, ink, line, danger } = palettes[scheme]
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { primary: accent, background: page, card, text: ink, border: line, notification: danger },
    }
  }, [scheme])
}
