import { Search } from 'lucide-react'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { classes } from '@/lib/classes'
import { labelOf } from '@/lib/format'
import { Card } from './Card'

export const FilterCard = ({ children }: { children: ReactNode }) => (
  <Card className="flex flex-wrap items-center gap-3 p-4">{children}</Card>
)

const typingPause = 250

interface SearchProps {
  label: string
  value: string | undefined
  maxLength: number
  onSearch: (text: string) => void
}

export function SearchBox({ label, value = '', maxLength, onSearch }: SearchProps) {
  // Held only until the search is sent, so that the box follows its value when a link changes that.
  const [draft, setDraft] = useState({ text: value, over: value })
  if (draft.over !== value) setDraft({ text: draft.text.trim() === value ? draft.text : value, over: value })

  const search = useEffectEvent((text: string) => text !== value && onSearch(text))
  useEffect(() => {
    const timer = setTimeout(() => search(draft.text.trim()), typingPause)
    return () => clearTimeout(timer)
  }, [draft.text])

  return (
    <div className="relative min-w-60 flex-1">
      <Search size={16} className="pointer-events-none absolute left-3.5 top-3.5 text-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={maxLength}
        value={draft.text}
        onChange={({ target }) => setDraft({ text: target.value, over: value })}
        className="control pl-10"
      />
    </div>
  )
}

interface ChipsProps<Value> {
  label: string
  options: readonly Value[]
  value: Value | undefined
  /** The label of a first chip that chooses nothing. */
  all?: string
  name?: (option: Value) => string
  onChange: (value: Value | undefined) => void
}

export function Chips<Value extends string>({
  label,
  options,
  value,
  all,
  name = labelOf,
  onChange,
}: ChipsProps<Value>) {
  return (
    <div role="group" aria-label={label} className="flex flex-wrap gap-1">
      {[...(all ? [undefined] : []), ...options].map((option) => (
        <button
          key={option ?? ''}
          type="button"
          aria-pressed={option === value}
          onClick={() => onChange(option)}
          className={classes(
            'min-h-11 rounded-full px-4 font-semibold',
            option === value ? 'bg-accent-tint text-accent' : 'text-muted hover:bg-field',
          )}
        >
          {option ? name(option) : all}
        </button>
      ))}
    </div>
  )
}
