import { useMutation, useQueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useEffect, useState } from 'react'
import type { DefaultValues, FieldValues } from 'react-hook-form'
import { useSchemaForm } from '@/components/ui/form/use-schema-form'
import { sendDraft, type DraftKind } from '@/src/drafts/send'
import { findDraft, saveDraft, useDrafts } from '@/src/drafts/store'

type Options<Result> = {
  /** The draft to open or start. Without one, she carries on with what she was last typing. */
  id?: string
  onSent(result: Result): void
  /** It could not be sent, and waits as "Not sent". Take her to the list that shows it. */
  onKept?(): void
}

const beingTyped = (kind: string) =>
  useDrafts.getState().drafts.find((draft) => draft.kind === kind && !draft.submitted)?.id

const same = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other)

/** Changed words get a new `clientId`: with the old one, the server might answer with the old words. */
function keep(id: string, kind: string, values: FieldValues) {
  const before = findDraft(id)
  if (before && same(before.values, values)) return
  const copy = JSON.parse(JSON.stringify(values))
  void saveDraft({ id, kind, values: copy, clientId: randomUUID(), submitted: before?.submitted ?? false })
}

/** A form that is saved as she types, and kept on the phone until the server has it. */
export function useDraftForm<Values extends FieldValues, Output extends FieldValues, Result>(
  kind: DraftKind<Values, Output, Result>,
  blank: NoInfer<Values>,
  options: Options<Result>,
) {
  const client = useQueryClient()
  const [id] = useState(() => options.id ?? beingTyped(kind.name) ?? randomUUID())
  const form = useSchemaForm(kind.schema, { ...blank, ...findDraft(id)?.values } as DefaultValues<Values>)
  const draft = useDrafts(({ drafts }) => drafts.find((one) => one.id === id))
  const sending = useDrafts((state) => state.sending.includes(id))

  const { subscribe, getValues } = form
  useEffect(() => {
    let seen = JSON.stringify(getValues())
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // The form also calls with nothing changed, which must not bring back a draft that was just sent.
        if (JSON.stringify(values) !== seen) keep(id, kind.name, values)
        seen = JSON.stringify(values)
      },
    })
  }, [subscribe, getValues, id, kind.name])

  // A mutation's own callbacks run only while its screen is open, so a slow answer cannot close another.
  const send = useMutation({ mutationFn: () => sendDraft(client, kind, id) })
  const submit = form.handleSubmit(() => {
    keep(id, kind.name, form.getValues())
    send.mutate(undefined, {
      onSuccess(outcome) {
        if (outcome?.is === 'sent') options.onSent(outcome.result)
        if (outcome?.is === 'kept') options.onKept?.()
      },
    })
  })

  return { form, draft, sending, submit }
}
