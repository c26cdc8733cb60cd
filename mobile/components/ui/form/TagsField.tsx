import { maxTagLength } from '@wlj/contract/fields'
import { useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { t } from '@/src/i18n'
import { IconButton } from '../Button'
import { Chip } from '../Chips'
import { Input } from '../Input'
import { Field, type Bound } from './Field'

type Props<Values extends FieldValues, Output> = Bound<Values, Output> & {
  most: number
  placeholder?: string
}

const withTag = (tags: string[], text: string) => {
  const tag = text.trim()
  return tag === '' || tags.some((other) => other.toLowerCase() === tag.toLowerCase()) ? tags : [...tags, tag]
}

/** A comma, Enter or Add finishes a tag. One that is only half typed is already in the form, so saving keeps it. */
export function TagsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  most,
  placeholder,
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  const [typing, setTyping] = useState({ text: '', counted: false })
  const all: string[] = field.value ?? []
  const finished = typing.counted ? all.slice(0, -1) : all

  function update(tags: string[], text: string) {
    const next = withTag(tags, text)
    setTyping({ text, counted: next.length > tags.length })
    field.onChange(next)
  }
  function type(text: string) {
    const parts = text.split(',')
    const rest = parts.pop() ?? ''
    update(parts.reduce(withTag, finished), rest.trimStart())
  }
  const finish = () => update(all, '')

  const { error } = fieldState
  const problem = Array.isArray(error)
    ? error.find(Boolean)?.message
    : (error?.message ?? error?.root?.message)
  return (
    <Field label={label} hint={hint} error={problem} used={all.length} most={most}>
      <View className="justify-center">
        <Input
          label={label}
          placeholder={placeholder}
          value={typing.text}
          onChangeText={type}
          onSubmitEditing={finish}
          submitBehavior="submit"
          blurOnSubmit={false}
          maxLength={maxTagLength * most}
          error={!!error}
          contentStyle={{ paddingRight: 56 }}
        />
        <View className="absolute right-2">
          <IconButton bare icon="plus" tone="accent" label={t('common.add')} onPress={finish} />
        </View>
      </View>
      {finished.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {finished.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              icon="x"
              spoken={t('common.remove', { name: tag })}
              onPress={() =>
                update(
                  finished.filter((other) => other !== tag),
                  typing.text,
                )
              }
            />
          ))}
        </View>
      )}
    </Field>
  )
}
