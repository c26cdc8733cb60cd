import type { ReactNode } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { haptics } from '@/src/platform/haptics'

const spring = { damping: 22, stiffness: 420, mass: 0.6 }

/** The feel of every press. Reanimated skips the spring under reduced motion. */
export function usePress(onPress: () => void, pressedScale = 0.96) {
  const scale = useSharedValue(1)
  return {
    style: useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] })),
    handlers: {
      onPressIn: () => scale.set(withSpring(pressedScale, spring)),
      onPressOut: () => scale.set(withSpring(1, spring)),
      onPress() {
        haptics.tap()
        onPress()
      },
    },
  }
}

type Props = Omit<PressableProps, 'onPress' | 'children' | 'style'> & {
  /** What a screen reader says. */
  label: string
  onPress: () => void
  /** Share the spare width of a row. */
  grow?: boolean
  /** For wide things, which would travel too far at the full spring. */
  gentle?: boolean
  children: ReactNode
}

export function Touchable({ label, onPress, grow, gentle, ...props }: Props) {
  const press = usePress(onPress, gentle ? 0.98 : undefined)
  return (
    <Animated.View style={[press.style, grow && { flexGrow: 1, flexShrink: 1 }]}>
      <Pressable role="button" aria-label={label} {...press.handlers} {...props} />
    </Animated.View>
  )
}
