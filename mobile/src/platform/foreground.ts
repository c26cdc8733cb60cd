import { AppState } from 'react-native'

/** Calls back each time she returns to the app, as from the store's Manage page. */
export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener())
  return () => subscription.remove()
}
