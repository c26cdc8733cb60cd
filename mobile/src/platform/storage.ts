import AsyncStorage from '@react-native-async-storage/async-storage'

export type Storage = {
  get<Value>(key: string): Promise<Value | undefined>
  set(key: string, value: unknown): Promise<void>
  remove(key: string): Promise<void>
}

/** JSON values that stay on the phone whoever signs in. What cannot be read counts as absent. */
export const deviceStorage: Storage = {
  get: (key) =>
    AsyncStorage.getItem(key)
      .then((json) => (json === null ? undefined : JSON.parse(json)))
      .catch(() => undefined),
  set: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (key) => AsyncStorage.removeItem(key),
}

const accountsPrefix = 'account/'
const prefixOf = (userId: string) => `${accountsPrefix}${userId}/`

/** One account's values. Once `signedOut` fires, a late write is dropped rather than left for the next person. */
export function openAccountStorage(userId: string, signedOut: AbortSignal): Storage {
  const prefix = prefixOf(userId)
  return {
    get: (key) => deviceStorage.get(prefix + key),
    set: async (key, value) => (signedOut.aborted ? undefined : deviceStorage.set(prefix + key, value)),
    remove: (key) => deviceStorage.remove(prefix + key),
  }
}

export async function wipeAccountStorage({ except }: { except?: string } = {}) {
  const keys = await AsyncStorage.getAllKeys()
  const kept = (key: string) => except !== undefined && key.startsWith(prefixOf(except))
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(accountsPrefix) && !kept(key)))
}
