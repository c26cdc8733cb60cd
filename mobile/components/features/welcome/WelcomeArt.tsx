import { Image, View } from 'react-native'
import { roomIcons } from '@/components/layout/routes'
import { Gradient } from '@/components/ui/Gradient'
import { Icon } from '@/components/ui/Icon'
import { coverGradients } from '@/src/theme/tokens'

const orbit = 104
const tile = 52

/** The six rooms in one circle around the mark: learning and earning, each leading to the other. */
export function WelcomeArt() {
  const icons = Object.values(roomIcons)
  return (
    <View aria-hidden className="min-h-[280px] flex-1 items-center justify-center">
      <View className="absolute h-[272px] w-[272px] rounded-full bg-accent-tint opacity-60" />
      <View
        className="absolute rounded-full border border-accent opacity-30"
        style={{ width: 2 * orbit, height: 2 * orbit }}
      />
      <View className="absolute h-36 w-36 rounded-full bg-accent-tint" />
      <Image source={require('@/assets/splash.png')} style={{ width: 92, height: 92 }} />
      {icons.map((icon, index) => {
        const angle = ((index + 0.5) / icons.length) * 2 * Math.PI
        return (
          <View
            key={icon}
            className="absolute items-center justify-center overflow-hidden rounded-row"
            style={{
              width: tile,
              height: tile,
              transform: [{ translateX: orbit * Math.sin(angle) }, { translateY: -orbit * Math.cos(angle) }],
            }}
          >
            <Gradient colors={coverGradients[index]} />
            <View>
              <Icon name={icon} size={22} tone="white" />
            </View>
          </View>
        )
      })}
    </View>
  )
}
