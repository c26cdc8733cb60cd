import type { ReactNode } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { Text } from '../Text'

/** What ties a field to its form. */
export type Bound<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
  hint?: string
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null
  return (
    <Text role="alert" variant="small" tone="danger">
      {message}
    </Text>
  )
}

type Props = {
  label: string
  hint?: string
  error?: string
  used?: number
  most?: number
  children: ReactNode
}

/** A label, an optional counter, the control, and its error or hint beneath. */
export function Field({ label, hint, error, used = 0, most, children }: Props) {
  return (
    <View className="gap-2">
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {most !== undefined && (
          <Text variant="caption" tone={used > most ? 'danger' : 'muted'}>
            {used}/{most}
          </Text>
        )}
      </View>
      {children}
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  )
}
