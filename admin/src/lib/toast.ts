import { cell } from './cell'

export const toast = cell<{ text: string; failed: boolean } | null>(null)

export const announce = (text: string) => toast.set({ text, failed: false })
export const warn = (text: string) => toast.set({ text, failed: true })
