import { useController, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { Toggle } from '../Toggle'
import { FieldError, type Bound } from './Field'

type Props<Values extends FieldValues, Output> = Bound<Values, Output> & { kind?: 'switch' | 'checkbox' }

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...toggle
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  return (
    <View className="gap-2">
      <View className="rounded-field bg-field">
        <Toggle value={field.value === true} onChange={field.onChange} {...toggle} />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  )
}
