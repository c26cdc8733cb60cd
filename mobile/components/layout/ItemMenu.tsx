import { useMutation, useQueryClient } from '@tanstack/react-query'
import type { ReportTarget } from '@wlj/contract/moderation'
import type { Person } from '@wlj/contract/people'
import { useState } from 'react'
import { ScrollView } from 'react-native'
import { IconButton } from '@/components/ui/Button'
import { confirm } from '@/components/ui/Confirm'
import { Row } from '@/components/ui/Row'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { useRefreshWords } from '@/src/services/members-words'
import { block, sendReport } from '@/src/services/safety'
import { showToast } from '@/src/stores/toast'

const reasons = {
  spam: 'mail',
  abuse: 'user-x',
  sexual: 'eye-off',
  danger: 'alert-triangle',
  other: 'flag',
} as const

type Props = {
  type: ReportTarget
  item: { id: string; mine: boolean; author: Person | null; anonymous?: boolean }
  remove: (id: string) => Promise<void>
  onEdit?: () => void
  /** She deleted it, or blocked its author. */
  onGone?: () => void
}

/** Edit and Delete on what is hers; Report and Block on anyone else's. */
export function ItemMenu({ type, item: { id, mine, author, anonymous }, remove, onEdit, onGone }: Props) {
  const [sheet, setSheet] = useState<'menu' | 'report'>()
  const client = useQueryClient()
  const refresh = useRefreshWords()
  const change = useMutation({
    mutationFn: ({ call }: { call: () => Promise<unknown>; done: string }) => call(),
    onSuccess(_result, { done }) {
      showToast(done)
      refresh()
    },
  })

  /** The copy kept for offline goes too. */
  async function removeEverywhere() {
    await remove(id)
    client.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(id) })
  }
  async function confirmDelete() {
    const question = { title: t(`safety.${type}.deleteTitle`), message: t(`safety.${type}.deleteHint`) }
    if (await confirm({ ...question, action: t('safety.delete'), destructive: true }))
      change.mutate({ call: removeEverywhere, done: t(`safety.${type}.deleted`) }, { onSuccess: onGone })
  }
  async function confirmBlock({ id: userId, displayName: name }: Person) {
    const question = { title: t('safety.blockTitle', { name }), message: t('safety.blockHint') }
    if (await confirm({ ...question, action: t('safety.block'), destructive: true }))
      change.mutate({ call: () => block(userId), done: t('safety.blocked', { name }) }, { onSuccess: onGone })
  }
  const report = (reason: string) =>
    change.mutate({
      call: () => sendReport({ targetType: type, targetId: id, reason }),
      done: t('safety.reported'),
    })

  const close = () => setSheet(undefined)
  const closeAnd = (action: () => unknown) => () => {
    close()
    action()
  }

  return (
    <>
      <IconButton
        bare
        icon="more-horizontal"
        tone="muted"
        label={t(`safety.${type}.options`)}
        disabled={change.isPending}
        onPress={() => setSheet('menu')}
      />
      {sheet && (
        <Sheet title={t(sheet === 'menu' ? `safety.${type}.options` : 'safety.reportTitle')} onClose={close}>
          <ScrollView style={{ marginHorizontal: -16 }}>
            {sheet === 'report' ? (
              <>
                <Text variant="small" tone="muted" className="px-4 pb-2">
                  {t('safety.reportHint')}
                </Text>
                {(Object.keys(reasons) as (keyof typeof reasons)[]).map((reason) => {
                  const title = t(`safety.reasons.${reason}`)
                  return (
                    <Row
                      key={reason}
                      icon={reasons[reason]}
                      tone="muted"
                      title={title}
                      onPress={closeAnd(() => report(title))}
                    />
                  )
                })}
              </>
            ) : mine ? (
              <>
                {onEdit && <Row icon="edit-2" title={t('safety.edit')} onPress={closeAnd(onEdit)} />}
                <Row
                  icon="trash-2"
                  tone="danger"
                  title={t('safety.delete')}
                  onPress={closeAnd(confirmDelete)}
                />
              </>
            ) : (
              <>
                <Row
                  icon="flag"
                  tone="warning"
                  title={t('safety.report')}
                  onPress={() => setSheet('report')}
                />
                {author && !anonymous && (
                  <Row
                    icon="slash"
                    tone="danger"
                    title={t('safety.blockName', { name: author.displayName })}
                    onPress={closeAnd(() => confirmBlock(author))}
                  />
                )}
              </>
            )}
          </ScrollView>
        </Sheet>
      )}
    </>
  )
}
