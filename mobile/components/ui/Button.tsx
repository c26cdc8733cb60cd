import { ActivityIndicator, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import Animated from 'react-native-reanimated'
import { classes } from '@/src/lib/classes'
import { usePalette } from '@/src/theme/palette'
import { Gradient } from './Gradient'
import { Icon, type IconName } from './Icon'
import { Text, type TextTone } from './Text'
import { Touchable, usePress } from './Touchable'

const variants = {
  primary: { ground: '', tone: 'onAccent' },
  tinted: { ground: 'bg-accent-tint', tone: 'accent' },
  outline: { ground: 'border border-line bg-card', tone: 'ink' },
  danger: { ground: 'bg-danger-tint', tone: 'danger' },
  plain: { ground: '', tone: 'accent' },
} as const

export type ButtonProps = {
  label: string
  onPress: () => void
  variant?: keyof typeof variants
  icon?: IconName
  small?: boolean
  /** Share the spare width of a row. */
  grow?: boolean
  loading?: boolean
  disabled?: boolean
}

/** Paper's ripple under our own label, since Paper's Button cuts a long or enlarged one short. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  small,
  grow,
  loading,
  disabled,
}: ButtonProps) {
  const palette = usePalette()
  const press = usePress(onPress)
  const { ground, tone } = disabled ? ({ ground: 'bg-field', tone: 'muted' } as const) : variants[variant]
  const filled = variant === 'primary' && !disabled
  return (
    <Animated.View
      style={[
        press.style,
        { borderRadius: 28, maxWidth: '100%', flexGrow: grow ? 1 : 0 },
        filled && !small && { boxShadow: `0 8px 20px ${palette.glow}` },
      ]}
    >
      <TouchableRipple
        borderless
        role="button"
        aria-label={label}
        aria-busy={loading}
        disabled={disabled || loading}
        style={{ borderRadius: 28, backgroundColor: filled ? palette.accentTo : undefined }}
        {...press.handlers}
      >
        <View
          className={classes(
            'flex-row items-center justify-center gap-2 rounded-card py-2',
            small ? 'min-h-11 px-4' : 'min-h-14 px-6',
            ground,
          )}
        >
          {filled && <Gradient />}
          {(loading || icon) && (
            <View aria-hidden>
              {loading ? (
                <ActivityIndicator color={palette[tone]} />
              ) : (
                icon && <Icon name={icon} tone={tone} size={small ? 16 : 20} />
              )}
            </View>
          )}
          <Text variant="strong" tone={tone} className={classes('shrink text-center', small && 'text-sm')}>
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </Animated.View>
  )
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & {
  icon: IconName
  tone?: TextTone
  /** Without the grey circle. */
  bare?: boolean
}

export function IconButton({ icon, tone, bare, ...props }: IconButtonProps) {
  return (
    <Touchable
      className={classes(
        'h-11 w-11 items-center justify-center rounded-full',
        !bare && 'bg-field',
        props.disabled && 'opacity-40',
      )}
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  )
}
