import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { Platform } from 'react-native'
import { enableScreens } from 'react-native-screens'
import { MoreScreen } from '@/components/features/account/MoreScreen'
import type { JobFilters } from '@/components/features/jobs/JobFilterBar'
import { JobsScreen } from '@/components/features/jobs/JobsScreen'
import { LearnScreen } from '@/components/features/learn/LearnScreen'
import { LiveScreen } from '@/components/features/live/LiveScreen'
import { MediaScreen } from '@/components/features/media/MediaScreen'
import { NowPlaying } from '@/components/features/media/NowPlaying'
import { roomIcons } from '@/components/layout/routes'
import { t } from '@/src/i18n'
import { TabBar, type TabLook } from './TabBar'

export type TabParams = {
  Learn: undefined
  Live: undefined
  Jobs: JobFilters | undefined
  Media: undefined
  More: undefined
}

// Takes the hidden tabs out of the keyboard's reach. Phones have it on already.
if (Platform.OS === 'web') enableScreens()

const Tabs = createBottomTabNavigator<TabParams>()

const looks: Record<keyof TabParams, TabLook> = {
  Learn: { icon: roomIcons.learn, label: t('common.rooms.learn') },
  Live: { icon: roomIcons.live, label: t('common.rooms.live') },
  Jobs: { icon: roomIcons.jobs, label: t('common.rooms.jobs') },
  Media: { icon: roomIcons.media, label: t('common.rooms.media') },
  More: { icon: 'grid', label: t('common.more') },
}

export function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <NowPlaying />
          <TabBar {...props} looks={looks} />
        </>
      )}
    >
      <Tabs.Screen name="Learn" component={LearnScreen} />
      <Tabs.Screen name="Live" component={LiveScreen} />
      <Tabs.Screen name="Jobs" component={JobsScreen} />
      <Tabs.Screen name="Media" component={MediaScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  )
}
