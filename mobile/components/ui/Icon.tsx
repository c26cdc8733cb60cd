import Feather from '@expo/vector-icons/Feather'
import { View } from 'react-native'
import { classes } from '@/src/lib/classes'
import { usePalette, type Tone } from '@/src/theme/palette'
import type { TextTone } from './Text'

export type IconName = keyof typeof Feather.glyphMap

/** Decoration: whatever holds an icon carries the label. */
export function Icon({ name, size = 20, tone = 'ink' }: { name: IconName; size?: number; tone?: TextTone }) {
  const palette = usePalette()
  return <Feather aria-hidden name={name} size={size} color={tone === 'white' ? 'white' : palette[tone]} />
}

export const tints: Record<Tone, string> = {
  accent: 'bg-accent-tint',
  muted: 'bg-field',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  staff: 'bg-staff-tint',
}

export function IconCircle({
  name,
  tone = 'accent',
  size = 44,
}: {
  name: IconName
  tone?: Tone
  size?: number
}) {
  return (
    <View
      className={classes('items-center justify-center rounded-full', tints[tone])}
      style={{ width: size, height: size }}
    >
      <Icon name={name} tone={tone} size={Math.round(size * 0.44)} />
    </View>
  )
}
