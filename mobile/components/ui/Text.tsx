import { Text as NativeText, type TextProps } from 'react-native'
import { classes } from '@/src/lib/classes'
import type { Tone } from '@/src/theme/palette'

const variants = {
  display: 'font-extrabold text-4xl tracking-[-0.8px]',
  title: 'font-extrabold text-2xl tracking-[-0.5px]',
  heading: 'font-extrabold text-lg tracking-[-0.3px]',
  strong: 'font-bold text-base',
  body: 'font-normal text-base',
  small: 'font-normal text-sm',
  label: 'font-semibold text-sm',
  caption: 'font-medium text-xs',
  overline: 'font-bold text-xs uppercase tracking-[1.2px]',
}

const tones = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  warning: 'text-warning',
  danger: 'text-danger',
  staff: 'text-staff',
  onAccent: 'text-on-accent',
  white: 'text-white',
}

export type TextTone = Tone | 'ink' | 'onAccent' | 'white'

type Props = TextProps & { variant?: keyof typeof variants; tone?: TextTone }

export function Text({ variant = 'body', tone = 'ink', className, ...props }: Props) {
  return (
    <NativeText
      role={variant === 'display' || variant === 'title' ? 'heading' : undefined}
      className={classes(variants[variant], tones[tone], className)}
      {...props}
    />
  )
}
