import { View } from 'react-native'
import { Text } from './Text'

/** Plain text for reading at length. A blank line starts a paragraph. */
export function Prose({ text }: { text: string | null }) {
  if (!text) return null
  return (
    <View className="gap-4">
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} selectable className="leading-7">
          {paragraph}
        </Text>
      ))}
    </View>
  )
}
