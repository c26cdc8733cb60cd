import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use, type ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { usePodcast } from '@/src/stores/podcast'
import { gutter, nowPlaying, tabBar } from '@/src/theme/tokens'

/** Padding for scrolling content, whose end must clear the tab bar or the home bar. */
export function useContentPadding() {
  const underTabs = use(BottomTabBarHeightContext) !== undefined
  const { bottom } = useSafeAreaInsets()
  const playerHeight = usePodcast(({ episode }) => (episode ? nowPlaying.height + nowPlaying.gap : 0))
  return {
    paddingHorizontal: gutter,
    paddingTop: 8,
    paddingBottom: bottom + 24 + (underTabs ? tabBar.height + tabBar.gap + playerHeight : 0),
  }
}

type FrameProps = {
  /** Stays at the top, such as a `BackHeader`. */
  header?: ReactNode
  /** The action bar, which stays at the foot and above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

/** Safe areas and the keyboard, for content that scrolls by itself. */
export function Frame({ header, footer, children }: FrameProps) {
  const { top, bottom, left, right } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 bg-page" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        {header}
        <View className="flex-1">{children}</View>
        {footer && (
          <View
            className="gap-2 border-t border-line bg-page px-5 pt-3"
            style={{ paddingBottom: bottom + 12 }}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  )
}

/** A scrolling screen with gutters, and 20 points between its children. */
export function Screen({ children, ...frame }: FrameProps) {
  const padding = useContentPadding()
  return (
    <Frame {...frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, { gap: 20, flexGrow: 1 }]}
      >
        {children}
      </ScrollView>
    </Frame>
  )
}
