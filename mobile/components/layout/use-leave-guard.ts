import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { confirm } from '@/components/ui/Confirm'
import { t } from '@/src/i18n'

/** Asks before she leaves text that is not saved. Returns the way out for when it has been. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation()
  const saved = useRef(false)

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('drafts.leaveTitle'),
      message: t('drafts.leaveHint'),
      cancel: t('drafts.keepWriting'),
    }
    if (saved.current || (await confirm({ ...question, action: t('drafts.discard'), destructive: true })))
      navigation.dispatch(data.action)
  })

  return () => {
    saved.current = true
    if (navigation.isFocused()) navigation.goBack()
  }
}
