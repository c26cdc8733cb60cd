import { View } from 'react-native'
import { classes } from '@/src/lib/classes'
import type { Tone } from '@/src/theme/palette'
import { Icon, tints, type IconName } from './Icon'
import { Text } from './Text'

/** `white` is for covers and heroes. */
type Props = { label: string; tone?: Tone | 'white'; icon?: IconName }

export function Badge({ label, tone = 'accent', icon }: Props) {
  return (
    <View
      className={classes(
        'max-w-full shrink flex-row items-center gap-1.5 self-start rounded-full px-2.5 py-1',
        tone === 'white' ? 'bg-black/30' : tints[tone],
      )}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="caption" tone={tone} numberOfLines={1} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  )
}

/** A wrapping row of grey badges, such as skills. Past `most`, the rest are counted. */
export function Tags({ tags, most = Infinity }: { tags: string[]; most?: number }) {
  if (tags.length === 0) return null
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {tags.slice(0, most).map((tag) => (
        <Badge key={tag} label={tag} tone="muted" />
      ))}
      {tags.length > most && <Badge label={`+${tags.length - most}`} tone="muted" />}
    </View>
  )
}

/** A small icon and a fact, such as a length or a count. */
export function Fact({ icon, label, tone = 'muted' }: { icon: IconName; label: string; tone?: Tone }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  )
}
