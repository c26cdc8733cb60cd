import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form'
import type { z } from 'zod'

/** A form checked by the same contract schema that the server applies. */
export const useSchemaForm = <Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) => useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues })
