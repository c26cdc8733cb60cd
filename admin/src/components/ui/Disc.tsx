import type { LucideIcon } from 'lucide-react'
import { classes } from '@/lib/classes'
import { tones, type Tone } from './tones'

const disc = 'grid size-10 shrink-0 place-items-center rounded-full font-extrabold'

export function IconDisc({
  icon: Icon,
  tone,
  className,
}: {
  icon: LucideIcon
  tone: Tone
  className?: string
}) {
  return (
    <span className={classes(disc, tones[tone], className)}>
      <Icon className="size-[45%]" />
    </span>
  )
}

export function Initial({ name }: { name: string }) {
  return (
    <span aria-hidden className={classes(disc, tones.good)}>
      {[...name][0]?.toUpperCase()}
    </span>
  )
}
