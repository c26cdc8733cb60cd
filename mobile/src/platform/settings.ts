import Constants from 'expo-constants'
import { Platform } from 'react-native'

type BuildSettings = { apiUrl?: string; googleClientIds?: Partial<Record<typeof Platform.OS, string>> }

const build: BuildSettings = Constants.expoConfig?.extra ?? {}

/** Our server's origin. The web build is served by that server. */
export const apiUrl = Platform.OS === 'web' ? window.location.origin : (build.apiUrl ?? '').replace(/\/$/, '')

export const googleClientId = build.googleClientIds?.[Platform.OS]
