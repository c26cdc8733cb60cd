import { Pressable, View } from 'react-native'
import { classes } from '@/src/lib/classes'
import { haptics } from '@/src/platform/haptics'
import { Icon } from './Icon'
import { Text } from './Text'

type Props = {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
  kind?: 'switch' | 'checkbox'
}

/** A whole row that flips a switch or ticks a box, so the label is part of the target. */
export function Toggle({ label, hint, value, onChange, kind = 'switch' }: Props) {
  return (
    <Pressable
      role={kind}
      aria-label={label}
      aria-checked={value}
      onPress={() => {
        haptics.tap()
        onChange(!value)
      }}
      className="min-h-[60px] flex-row items-center gap-3 px-4 py-3 active:opacity-70"
    >
      {kind === 'checkbox' && <Tick on={value} />}
      <View className="flex-1">
        <Text className="font-semibold">{label}</Text>
        {hint && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {kind === 'switch' && (
        <View className={classes('w-12 rounded-full p-1', value ? 'items-end bg-accent-from' : 'bg-muted')}>
          <View className="h-5 w-5 rounded-full bg-page" />
        </View>
      )}
    </Pressable>
  )
}

export function Tick({ on, round }: { on: boolean; round?: boolean }) {
  return (
    <View
      className={classes(
        'h-6 w-6 items-center justify-center',
        round ? 'rounded-full' : 'rounded-sm',
        on ? 'bg-accent-from' : 'border-2 border-muted',
      )}
    >
      {on && <Icon name="check" size={16} tone="onAccent" />}
    </View>
  )
}
