import {
  NavigationContainer,
  useNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect, type ComponentType } from 'react'
import { PaywallScreen } from '@/components/features/paywall/PaywallScreen'
import type { Wish } from '@/components/layout/routes'
import { subscriptionRequired } from '@/src/services/http'
import { useMe } from '@/src/services/me'
import { useReminders } from '@/src/services/reminders'
import { useNavigationTheme } from '@/src/theme/library-themes'
import { accountScreens, type AccountParams } from './areas/account'
import { communityScreens, type CommunityParams } from './areas/community'
import { expertScreens, type ExpertParams } from './areas/expert'
import { jobsScreens, type JobsParams } from './areas/jobs'
import { learnScreens, type LearnParams } from './areas/learn'
import { liveScreens, type LiveParams } from './areas/live'
import { mediaScreens, type MediaParams } from './areas/media'
import { questionsScreens, type QuestionsParams } from './areas/questions'
import { HomeTabs, type TabParams } from './HomeTabs'

type StackParams = {
  Home: NavigatorScreenParams<TabParams> | undefined
  Paywall: Wish | undefined
} & AccountParams &
  CommunityParams &
  ExpertParams &
  JobsParams &
  LearnParams &
  LiveParams &
  MediaParams &
  QuestionsParams

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's own hook for typing
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

const Stack = createNativeStackNavigator<StackParams>()

const memberScreens = {
  ...accountScreens,
  ...communityScreens,
  ...jobsScreens,
  ...learnScreens,
  ...liveScreens,
  ...mediaScreens,
  ...questionsScreens,
}

const paywallOverHome = { routes: [{ name: 'Home' }, { name: 'Paywall' }] }

export function MemberStack({ startOnPaywall }: { startOnPaywall: boolean }) {
  const navigation = useNavigationContainerRef<StackParams>()
  const screens = useMe().role === 'member' ? memberScreens : { ...memberScreens, ...expertScreens }
  useReminders()

  useEffect(
    () =>
      subscriptionRequired.listen(() => {
        if (navigation.isReady() && navigation.getCurrentRoute()?.name !== 'Paywall')
          navigation.navigate('Paywall')
      }),
    [navigation],
  )

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      initialState={startOnPaywall ? paywallOverHome : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        {/* Not a native modal, which would cover the toasts. */}
        <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name as keyof StackParams} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
