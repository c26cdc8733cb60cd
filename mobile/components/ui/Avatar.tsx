import { View } from 'react-native'
import { pickBy } from '@/src/lib/seed'
import { coverGradients } from '@/src/theme/tokens'
import { Gradient } from './Gradient'
import { Text } from './Text'

const initialsOf = (name: string) =>
  (name.match(/(?<=^|\s)[\p{L}\p{N}]/gu) ?? [...name].slice(0, 1)).slice(0, 2).join('').toUpperCase()

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <Gradient colors={pickBy(name, coverGradients)} />
      <Text
        tone="white"
        allowFontScaling={false}
        className="font-bold"
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  )
}
