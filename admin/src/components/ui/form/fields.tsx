import { MINUTE } from '@wlj/contract/time'
import { useId, useState, type ChangeEvent, type ComponentProps, type ReactNode } from 'react'
import { useController, type FieldError } from 'react-hook-form'
import { classes } from '@/lib/classes'
import { labelOf, timeZone } from '@/lib/format'
import { Card } from '../Card'

export interface FieldProps {
  name: string
  label: string
  hint?: string
  /** Takes a whole row. */
  wide?: boolean
}

export const FieldCard = ({ children }: { children: ReactNode }) => (
  <Card className="grid gap-5 sm:grid-cols-2">{children}</Card>
)

/** A fault in one of a list's items, such as a tag that is too long, shows on the list. */
const messageOf = (error: FieldError | FieldError[] | undefined) => [error].flat().find(Boolean)?.message

/** A field's value, and the label, hint and error that go around its control. */
export function useField({ name, label, hint, wide }: FieldProps) {
  const id = useId()
  const { field, fieldState } = useController({ name })
  const { value, onChange, ref, onBlur } = field
  const error = messageOf(fieldState.error)

  const frame = (control: ReactNode, problem = error) => (
    <div className={classes('min-w-0 space-y-1.5', wide && 'col-span-full')}>
      <label htmlFor={id} className="block font-semibold">
        {label}
      </label>
      {control}
      <p
        id={`${id}-note`}
        className={classes('text-xs empty:hidden', problem ? 'font-semibold text-danger' : 'text-muted')}
      >
        {problem ?? hint}
      </p>
    </div>
  )
  const control = { id, ref, onBlur, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-note` }
  return { value, onChange, control, frame }
}

interface Format {
  input?: ComponentProps<'input'>
  hint?: string
  show?: (value: never) => string
  read: (typed: string) => unknown
}

/** How each kind of value is typed. */
const formats = {
  text: { input: { dir: 'auto' }, read: (typed) => typed },
  number: {
    input: { inputMode: 'numeric' },
    read: (typed) => (typed.trim() ? Number(/^\s*-?\d+\s*$/.exec(typed)?.[0]) : null),
  },
  tags: {
    hint: 'Separate them with commas.',
    show: (tags: string[]) => tags.join(', '),
    read: (typed) => typed.split(',').filter((tag) => tag.trim()),
  },
  day: { input: { type: 'date' }, read: (typed) => typed || null },
  moment: {
    input: { type: 'datetime-local', max: '9999-12-31T23:59' },
    hint: `In your time zone, ${timeZone}. Members see it in theirs.`,
    show: (iso: string) =>
      new Date(Date.parse(iso) - new Date(iso).getTimezoneOffset() * MINUTE).toISOString().slice(0, 16),
    read: (typed) => typed && new Date(typed).toISOString(),
  },
} satisfies Record<string, Format>

export function Field({
  as = 'text',
  rows,
  ...props
}: FieldProps & { as?: keyof typeof formats; rows?: number }) {
  const { input, hint, show = String, read }: Format = formats[as]
  const { value, onChange, control, frame } = useField({ hint, wide: Boolean(rows), ...props })
  // The control keeps what was typed, and the form keeps what that means.
  const [defaultValue] = useState(() => (value === '' || value == null ? '' : show(value as never)))
  const shared = {
    ...control,
    defaultValue,
    className: 'control block',
    onChange: ({ target }: ChangeEvent<{ value: string }>) => onChange(read(target.value)),
  }
  return frame(rows ? <textarea {...shared} dir="auto" rows={rows} /> : <input {...input} {...shared} />)
}

interface SelectProps extends FieldProps {
  /** One of the contract's lists, or values with their labels. */
  options: readonly (string | { value: string; label: string })[]
  /** The label of a first option that chooses nothing. */
  none?: string
}

export function SelectField({ options, none, ...props }: SelectProps) {
  const { value, onChange, control, frame } = useField(props)
  const labelled = options.map((option) =>
    typeof option === 'string' ? { value: option, label: labelOf(option) } : option,
  )
  return frame(
    <select
      {...control}
      className="control"
      value={value ?? ''}
      onChange={({ target }) => onChange(target.value || null)}
    >
      {none && <option value="">{none}</option>}
      {labelled.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>,
  )
}

export function CheckField({ name, label, hint }: FieldProps) {
  const { field } = useController({ name })
  const { value, ...input } = field
  return (
    <label className="col-span-full flex min-h-11 w-fit cursor-pointer items-center gap-3">
      <input {...input} type="checkbox" checked={value} className="size-5 shrink-0 accent-accent" />
      <span>
        <span className="block font-semibold">{label}</span>
        <span className="text-xs text-muted">{hint}</span>
      </span>
    </label>
  )
}
