import { create } from 'zustand'

// Chromium drops the change event of a query that was read just before it, and
// `useColorScheme` reads its query at every render. This one is read only at the start.
const query = matchMedia('(prefers-color-scheme: dark)')
const schemeOf = ({ matches }: { matches: boolean }) => (matches ? 'dark' : 'light')

export const useScheme = create<'dark' | 'light'>(() => schemeOf(query))

query.addEventListener('change', (change) => useScheme.setState(schemeOf(change)))
