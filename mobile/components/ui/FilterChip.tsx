import { useState } from 'react'
import { ScrollView } from 'react-native'
import { t } from '@/src/i18n'
import { Chip, Choices, type Choice } from './Chips'
import { Sheet } from './Sheet'

type Props<Value> = {
  label: string
  choices: readonly Choice<Value>[]
  /** Undefined is "All". */
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

/** A chip that opens its choices in a sheet, and then shows the one in force. */
export function FilterChip<Value>({ label, choices, value, onChange }: Props<Value>) {
  const [open, setOpen] = useState(false)
  const chosen = choices.find((choice) => choice.value === value)
  function choose(next: Value | undefined) {
    setOpen(false)
    onChange(next)
  }
  return (
    <>
      <Chip
        icon="chevron-down"
        label={chosen?.label ?? label}
        spoken={chosen && `${label}: ${chosen.label}`}
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <ScrollView contentContainerStyle={{ flexDirection: 'row', flexWrap: 'wrap', gap: 8 }}>
            <Choices
              choices={[{ value: undefined, label: t('common.all') }, ...choices]}
              value={value}
              onChange={choose}
            />
          </ScrollView>
        </Sheet>
      )}
    </>
  )
}
