import { textLength } from '@wlj/contract/fields'
import { useController, type FieldValues } from 'react-hook-form'
import { Input, type InputProps } from '../Input'
import { Field, type Bound } from './Field'

type Props<Values extends FieldValues, Output> = Bound<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'ref'> & {
    /** Shows a counter. Text past it is kept, and refused by the form's rules. */
    most?: number
  }

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  most,
  ...input
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  const text: string = value ?? ''
  return (
    <Field label={label} hint={hint} error={error?.message} used={textLength(text)} most={most}>
      <Input
        ref={ref}
        label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        error={!!error}
        {...input}
      />
    </Field>
  )
}
