import { useNavigation } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Button, IconButton } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { confirm } from '@/components/ui/Confirm'
import { Text } from '@/components/ui/Text'
import { sendDraft, type DraftKind } from '@/src/drafts/send'
import { discardDraft, useDrafts, type Draft } from '@/src/drafts/store'
import { t } from '@/src/i18n'
import { BackHeader } from './Headers'
import { Screen } from './Screen'

async function confirmDiscard(id: string) {
  const agreed = await confirm({
    title: t('drafts.discardTitle'),
    message: t('drafts.discardHint'),
    action: t('drafts.discard'),
    destructive: true,
  })
  if (agreed) await discardDraft(id)
  return agreed
}

type DraftScreenProps = {
  title: string
  /** The label of the button that sends it. */
  action: string
  /** From `useDraftForm`. */
  writing: { draft?: Draft; sending: boolean; submit: () => void }
  children: ReactNode
}

/** The screen around a draft's fields. A refusal stands by the button, where she is looking. */
export function DraftScreen({
  title,
  action,
  writing: { draft, sending, submit },
  children,
}: DraftScreenProps) {
  const navigation = useNavigation()
  const discard = async (id: string) => (await confirmDiscard(id)) && navigation.goBack()
  return (
    <Screen
      header={
        <BackHeader title={title}>
          {draft && (
            <IconButton
              icon="trash-2"
              label={t('drafts.discardDraft')}
              disabled={sending}
              onPress={() => discard(draft.id)}
            />
          )}
        </BackHeader>
      }
      footer={
        <>
          {draft?.failure?.refused && (
            <View role="alert" className="rounded-row bg-danger-tint p-3">
              <Text variant="small" tone="danger">
                {draft.failure.reason}
              </Text>
            </View>
          )}
          <Button label={action} icon="send" loading={sending} onPress={() => submit()} />
        </>
      }
    >
      {children}
    </Screen>
  )
}

type UnsentProps<Values extends FieldValues, Output extends FieldValues> = {
  kind: DraftKind<Values, Output, unknown>
  /** What the card shows of her draft. */
  summary: (values: Values) => ReactNode
  onEdit: (draft: Draft<Values>) => void
}

/** A "Not sent" card for each draft of a kind that she has sent and the server does not have. */
export function UnsentDrafts<Values extends FieldValues, Output extends FieldValues>({
  kind,
  summary,
  onEdit,
}: UnsentProps<Values, Output>) {
  const client = useQueryClient()
  const { drafts, sending } = useDrafts()
  const unsent = drafts.filter((draft) => draft.kind === kind.name && draft.submitted) as Draft<Values>[]

  return unsent.map((draft) => {
    const { id, values, failure } = draft
    const busy = sending.includes(id)
    return (
      <View key={id} role="group" aria-label={t('drafts.draft')}>
        <Card>
          {busy ? (
            <Badge tone="muted" icon="upload" label={t('drafts.sending')} />
          ) : (
            <Badge
              tone={failure?.refused ? 'danger' : 'warning'}
              icon="alert-circle"
              label={t('drafts.notSent')}
            />
          )}
          {summary(values)}
          {!busy && (
            <Text variant="small" tone={failure?.refused ? 'danger' : 'muted'}>
              {failure?.refused ? failure.reason : t('drafts.kept')}
            </Text>
          )}
          <View className="flex-row flex-wrap items-center gap-2">
            {!failure?.refused && (
              <Button
                small
                grow
                icon="refresh-cw"
                label={t('common.retry')}
                loading={busy}
                onPress={() => sendDraft(client, kind, id)}
              />
            )}
            <Button
              small
              grow
              variant="outline"
              label={t('drafts.edit')}
              disabled={busy}
              onPress={() => onEdit(draft)}
            />
            <IconButton
              icon="trash-2"
              label={t('drafts.discardDraft')}
              disabled={busy}
              onPress={() => confirmDiscard(id)}
            />
          </View>
        </Card>
      </View>
    )
  })
}
