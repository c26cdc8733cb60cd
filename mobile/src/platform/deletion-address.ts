import { Platform } from 'react-native'
import { create } from 'zustand'

/** Whether the web build was opened at the address for deletion that Google Play lists. */
export const useDeletionAddress = create(
  () => Platform.OS === 'web' && /\/delete-account\/?$/.test(window.location.pathname),
)

export function leaveDeletionAddress() {
  window.history.replaceState(null, '', '/app/')
  useDeletionAddress.setState(false)
}
