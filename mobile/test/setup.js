require('react-native-gesture-handler/jestSetup')

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('expo-secure-store', () => {
  const secrets = new Map()
  return {
    getItemAsync: jest.fn(async (key) => secrets.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void secrets.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void secrets.delete(key)),
  }
})
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }))
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }))
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: async () => null,
}))
