import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'
import { usePalette } from '@/src/theme/palette'

/** Fills its parent, which should clip it. The accent gradient unless told otherwise. */
export function Gradient({ colors }: { colors?: readonly [string, string] }) {
  const { accentFrom, accentTo } = usePalette()
  return (
    <LinearGradient
      colors={colors ?? [accentFrom, accentTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  )
}
