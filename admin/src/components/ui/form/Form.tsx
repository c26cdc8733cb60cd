import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import { FormProvider, get, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form'
import { useBeforeUnload, useBlocker, useNavigate } from 'react-router'
import type { z } from 'zod'
import { announce } from '@/lib/toast'
import { ApiError } from '@/services/http'
import { useIsUploading } from '@/services/uploads'
import { Button, LinkButton } from '../Button'
import { Dialog, DialogButtons } from '../Dialog'
import { Notice } from '../Notice'

interface Props<Typed, Input> {
  /** The contract's schema, so that the form refuses just what the server would. */
  schema: z.ZodType<Input, Typed>
  values: NoInfer<DefaultValues<Typed>>
  save: (input: Input) => Promise<unknown>
  done: string
  /** Where Save and Cancel lead. */
  back: string
  children: ReactNode
}

export function Form<Typed extends FieldValues, Input extends FieldValues>({
  schema,
  values,
  save,
  done,
  back,
  children,
}: Props<Typed, Input>) {
  const form = useForm<Typed, unknown, Input>({ resolver: zodResolver(schema), defaultValues: values })
  const { isDirty, errors } = form.formState
  const uploading = useIsUploading()
  const navigate = useNavigate()

  const saving = useMutation({
    mutationFn: save,
    onSuccess: () => announce(done),
    onError(error) {
      const field = error instanceof ApiError && error.field
      if (field && get(form.getValues(), field) !== undefined) {
        form.setError(field as Path<Typed>, { message: error.message }, { shouldFocus: true })
      }
    },
  })
  useEffect(() => void (saving.isSuccess && navigate(back)), [saving.isSuccess, navigate, back])

  const problem =
    saving.error?.message ?? (Object.keys(errors).length > 0 && 'Check the fields that are marked.')
  return (
    <FormProvider {...form}>
      <form
        className="max-w-3xl space-y-5"
        onSubmit={form.handleSubmit(
          (input) => saving.mutate(input),
          () => saving.reset(),
        )}
      >
        {children}
        {problem && <Notice tone="danger">Not saved. {problem}</Notice>}
        <div className="flex flex-wrap items-center gap-3">
          <Button type="submit" look="primary" className="px-8" disabled={uploading} busy={saving.isPending}>
            Save
          </Button>
          <LinkButton to={back}>Cancel</LinkButton>
          {uploading && <p className="text-muted">You can save once the upload has finished.</p>}
        </div>
      </form>
      <LeaveGuard unsaved={(isDirty || uploading) && !saving.isSuccess} />
    </FormProvider>
  )
}

function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const blocker = useBlocker(unsaved)
  useBeforeUnload((leaving) => unsaved && leaving.preventDefault())
  if (blocker.state !== 'blocked') return null
  return (
    <Dialog title="Leave without saving?" onClose={blocker.reset}>
      <p className="text-muted">Your changes on this page will be lost.</p>
      <DialogButtons>
        <Button onClick={blocker.reset}>Keep editing</Button>
        <Button look="danger" onClick={blocker.proceed}>
          Discard changes
        </Button>
      </DialogButtons>
    </Dialog>
  )
}
