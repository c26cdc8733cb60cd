import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { BlurView } from 'expo-blur'
import { useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'
import { Gradient } from '@/components/ui/Gradient'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { haptics } from '@/src/platform/haptics'
import { useScheme } from '@/src/theme/scheme'
import { tabBar } from '@/src/theme/tokens'

export type TabLook = { icon: IconName; label: string }

/** Five labels share one row, so they grow only a little with her text size. */
const labelSize = { fontSize: 12, lineHeight: 18 }
const slide = { damping: 24, stiffness: 260, mass: 0.8 }

/** A floating capsule, with a pill that slides to the open tab. */
export function TabBar({
  state,
  navigation,
  insets,
  looks,
}: BottomTabBarProps & { looks: Record<string, TabLook> }) {
  const scheme = useScheme()
  const [width, setWidth] = useState(0)
  const tabWidth = width / state.routes.length
  const offset = state.index * tabWidth
  const pill = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(offset, slide) }] }), [offset])

  function open({ key, name }: (typeof state.routes)[number]) {
    haptics.tap()
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
    if (!event.defaultPrevented) navigation.navigate(name)
  }

  return (
    <View
      className="absolute left-[5%] w-[90%] overflow-hidden rounded-full border border-line"
      style={{
        bottom: insets.bottom + tabBar.gap,
        height: tabBar.height,
        boxShadow: '0 10px 28px #00000026',
      }}
    >
      <BlurView intensity={60} tint={scheme} style={StyleSheet.absoluteFill} />
      <View className="flex-1 bg-glass p-1.5">
        <View
          role="tablist"
          className="flex-1 flex-row"
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <Animated.View
            style={[
              pill,
              { position: 'absolute', height: '100%', width: tabWidth, borderRadius: 30, overflow: 'hidden' },
            ]}
          >
            <Gradient />
          </Animated.View>
          {state.routes.map((route, index) => {
            const look = looks[route.name]
            const tone = index === state.index ? 'onAccent' : 'muted'
            return (
              look && (
                <Pressable
                  key={route.key}
                  role="tab"
                  aria-label={look.label}
                  aria-selected={index === state.index}
                  onPress={() => open(route)}
                  className="flex-1 items-center justify-center gap-0.5 rounded-full active:opacity-70"
                >
                  <Icon name={look.icon} tone={tone} />
                  <Text
                    variant="caption"
                    tone={tone}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    className="font-semibold"
                    style={labelSize}
                  >
                    {look.label}
                  </Text>
                </Pressable>
              )
            )
          })}
        </View>
      </View>
    </View>
  )
}
