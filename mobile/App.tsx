import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ConfirmHost } from '@/components/ui/Confirm'
import { ToastHost } from '@/components/ui/ToastHost'
import { Root } from '@/navigation/Root'
import { watchConnection } from '@/src/services/connection'
import { loadLogin, useLogin } from '@/src/stores/login'
import { fontFiles } from '@/src/theme/font-files'
import { usePaperTheme } from '@/src/theme/library-themes'

void SplashScreen.preventAutoHideAsync()

export function App() {
  const paperTheme = usePaperTheme()
  const [fontsLoaded, fontError] = useFonts(fontFiles)
  const loginLoaded = useLogin((state) => state.loaded)
  const ready = loginLoaded && (fontsLoaded || fontError !== null)

  useEffect(() => {
    void loadLogin()
    return watchConnection()
  }, [])
  useEffect(() => {
    if (ready) SplashScreen.hide()
  }, [ready])

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <View className="flex-1 items-center bg-page">
          <View className="w-full max-w-[600px] flex-1">
            <PaperProvider theme={paperTheme}>
              {ready && <Root />}
              <ConfirmHost />
              <ToastHost />
            </PaperProvider>
          </View>
        </View>
        <StatusBar style="auto" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
