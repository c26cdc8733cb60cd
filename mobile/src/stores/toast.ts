import { create } from 'zustand'
import { onSignOut } from './login'

type Toast = { id: number; message: string; retry?: () => unknown }

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }))

let lastId = 0

/** Shows one toast, in place of any other. */
export const showToast = (message: string, retry?: Toast['retry']) =>
  useToast.setState({ toast: { id: ++lastId, message, retry } })

export const hideToast = () => useToast.setState({ toast: null })

// Its Retry would otherwise run as the next person.
onSignOut(hideToast)
