import type { QueryClient, QueryKey } from '@tanstack/react-query'
import type { FieldValues } from 'react-hook-form'
import type { z } from 'zod'
import { t } from '@/src/i18n'
import { formatMoment } from '@/src/lib/format'
import { ApiError, failedWith, isRefusal } from '@/src/services/api-error'
import { describeFailure, reportFailure } from '@/src/services/failures'
import { hideToast } from '@/src/stores/toast'
import { discardDraft, findDraft, updateDraft, useDrafts } from './store'

/** One thing that can be drafted: an application, a question or a post. */
export type DraftKind<Values extends FieldValues, Output extends FieldValues, Result> = {
  name: string
  schema: z.ZodType<Output, Values>
  send(input: Output, draft: { id: string; clientId: string }): Promise<Result>
  /** The queries that are out of date once it is sent. */
  changes: QueryKey[]
}

export const defineDrafts = <Values extends FieldValues, Output extends FieldValues, Result>(
  kind: DraftKind<Values, Output, Result>,
) => kind

export type Outcome<Result> = { is: 'sent'; result: Result } | { is: 'refused' } | { is: 'kept' }

function failureOf(error: unknown) {
  // Subscribing puts that one right, so it keeps its Retry.
  const refused = isRefusal(error) && !failedWith(error, 'subscription_required')
  const resetAt = refused && error instanceof ApiError && error.resetAt
  const time = resetAt && formatMoment(resetAt, { weekday: 'long', hour: 'numeric', minute: '2-digit' })
  const reason = describeFailure(error)
  return { refused, reason: time ? t('drafts.untilReset', { reason, time }) : reason }
}

const markSending = (id: string, isSending: boolean) =>
  useDrafts.setState(({ sending }) => ({
    sending: isSending ? [...sending, id] : sending.filter((other) => other !== id),
  }))

/** Tries once, and never throws. The draft stays on the phone until the server has answered for it. */
export async function sendDraft<Values extends FieldValues, Output extends FieldValues, Result>(
  client: QueryClient,
  kind: DraftKind<Values, Output, Result>,
  id: string,
): Promise<Outcome<Result> | undefined> {
  const draft = findDraft<Values>(id)
  if (!draft || useDrafts.getState().sending.includes(id)) return undefined
  const input = kind.schema.safeParse(draft.values)
  if (!input.success) {
    await updateDraft(id, { failure: { refused: true, reason: t('drafts.unfinished') } })
    return { is: 'refused' }
  }

  hideToast()
  markSending(id, true)
  try {
    await updateDraft(id, { submitted: true, failure: undefined })
    const result = await kind.send(input.data, draft)
    await discardDraft(id)
    for (const queryKey of kind.changes) void client.invalidateQueries({ queryKey })
    return { is: 'sent', result }
  } catch (error) {
    const failure = failureOf(error)
    await updateDraft(id, { failure })
    if (failure.refused) return { is: 'refused' }
    reportFailure(error, () => sendDraft(client, kind, id))
    return failedWith(error, 'subscription_required', 'abandoned') ? undefined : { is: 'kept' }
  } finally {
    markSending(id, false)
  }
}
