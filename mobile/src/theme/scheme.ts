import { useColorScheme } from 'react-native'

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light')
