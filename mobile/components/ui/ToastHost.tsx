import { SECOND } from '@wlj/contract/time'
import { Snackbar } from 'react-native-paper'
import { t } from '@/src/i18n'
import { hideToast, useToast } from '@/src/stores/toast'
import { tabBar } from '@/src/theme/tokens'

/** High enough to clear the tab bar, and a screen's action bar. */
const lift = tabBar.height + 2 * tabBar.gap

export function ToastHost() {
  const toast = useToast((state) => state.toast)
  if (!toast) return null
  return (
    <Snackbar
      key={toast.id}
      visible
      role="alert"
      duration={(toast.retry ? 10 : 5) * SECOND}
      // Paper dismisses after the action has run, by when Retry may have shown a new toast.
      onDismiss={() => useToast.getState().toast === toast && hideToast()}
      action={toast.retry && { label: t('common.retry'), onPress: () => toast.retry?.() }}
      wrapperStyle={{ bottom: lift }}
      style={{ borderRadius: 16, marginHorizontal: 20, marginVertical: 0 }}
    >
      {toast.message}
    </Snackbar>
  )
}
