import type { ReactNode } from 'react'
import { View } from 'react-native'
import { classes } from '@/src/lib/classes'
import { pickBy, seedOf } from '@/src/lib/seed'
import { coverGradients, heroGradient } from '@/src/theme/tokens'
import { Gradient } from './Gradient'
import { Icon, type IconName } from './Icon'

/** Rings that spread from a point, as from a stone dropped in water. */
function Ripples({ right, top, step }: { right: number; top: number; step: number }) {
  return [1, 2, 3].map((ring) => (
    <View
      key={ring}
      className="absolute rounded-full bg-white/5"
      style={{
        width: 2 * ring * step,
        height: 2 * ring * step,
        right: right - ring * step,
        top: top - ring * step,
      }}
    />
  ))
}

type Props = {
  /** Picks the colour, so that one category or topic always looks the same. */
  subject: string
  /** Varies the drawing between items of one subject. */
  seed?: string
  icon?: IconName
  /** Sets the size and corners. */
  className?: string
  children?: ReactNode
}

/** A drawn picture for something that has none. With children, the icon moves aside for them. */
export function Cover({ subject, seed = subject, icon, className, children }: Props) {
  const variation = seedOf(seed)
  return (
    <View className={classes('overflow-hidden', !children && 'items-center justify-center', className)}>
      <Gradient colors={pickBy(subject.toLowerCase(), coverGradients)} />
      <Ripples right={variation % 60} top={variation % 110} step={children ? 52 : 30} />
      {icon && (
        <View className={children ? 'absolute bottom-3 right-5 opacity-40' : undefined}>
          <Icon name={icon} size={children ? 44 : 26} tone="white" />
        </View>
      )}
      {children}
    </View>
  )
}

/** The deep emerald panel that marks the membership. Text on it is white. */
export function Hero({ className, children }: { className?: string; children: ReactNode }) {
  return (
    <View
      className={classes('gap-3 overflow-hidden rounded-card p-6', className)}
      style={{ backgroundColor: heroGradient[1] }}
    >
      <Gradient colors={heroGradient} />
      <Ripples right={24} top={16} step={64} />
      {children}
    </View>
  )
}
