import AsyncStorage from '@react-native-async-storage/async-storage'

/** A browser has no keychain; its storage is private to our origin. */
export const secrets = {
  get: (key: string) => AsyncStorage.getItem(key),
  set: (key: string, value: string) => AsyncStorage.setItem(key, value),
  remove: (key: string) => AsyncStorage.removeItem(key),
}
