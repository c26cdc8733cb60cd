import { LoaderCircle, type LucideIcon } from 'lucide-react'
import type { ComponentProps } from 'react'
import { Link } from 'react-router'
import { classes } from '@/lib/classes'
import { useAction } from '@/services/queries'

const looks = {
  primary: 'bg-gradient-to-r from-accent-from to-accent-to text-on-accent shadow-glow hover:brightness-110',
  secondary: 'border bg-card hover:bg-field',
  danger: 'border bg-card text-danger hover:bg-danger-tint',
  quiet: 'px-3 text-muted hover:bg-field hover:text-ink',
}

interface Look {
  look?: keyof typeof looks
  icon?: LucideIcon
}

export const buttonClasses = (look: Look['look'] = 'secondary', className?: string) =>
  classes(
    'inline-flex min-h-11 shrink-0 items-center justify-center gap-2 whitespace-nowrap rounded-full px-5 text-sm font-semibold',
    'disabled:pointer-events-none disabled:opacity-50 motion-safe:transition-transform motion-safe:active:scale-[0.96]',
    looks[look],
    className,
  )

export type ButtonProps = ComponentProps<'button'> & Look & { busy?: boolean }

export function Button({ look, icon, busy, className, children, onClick, ...props }: ButtonProps) {
  const Icon = busy ? LoaderCircle : icon
  return (
    <button
      type="button"
      // Not `disabled`, which would drop the keyboard's focus.
      aria-disabled={busy}
      onClick={busy ? (press) => press.preventDefault() : onClick}
      className={buttonClasses(look, className)}
      {...props}
    >
      {Icon && <Icon size={16} className={classes(busy && 'animate-spin')} />}
      {children}
    </button>
  )
}

export function LinkButton({ look, icon: Icon, to, children }: Look & { to: string; children: string }) {
  return (
    <Link to={to} className={buttonClasses(look)}>
      {Icon && <Icon size={16} />}
      {children}
    </Link>
  )
}

export interface Action {
  run: () => Promise<unknown>
  /** The toast for success. */
  done?: string
}

export function ActionButton({ run, done, ...props }: ButtonProps & Action) {
  const action = useAction(run, done)
  return <Button {...props} busy={action.isPending} onClick={() => action.mutate()} />
}
