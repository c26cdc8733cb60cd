import { useController, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { Choices, type Choice } from '../Chips'
import { Field, type Bound } from './Field'

type Props<Values extends FieldValues, Output> = Bound<Values, Output> & {
  choices: readonly Choice<string>[]
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  choices,
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        <Choices<string> choices={choices} value={field.value} onChange={field.onChange} />
      </View>
    </Field>
  )
}
