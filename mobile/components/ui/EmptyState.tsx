import { View } from 'react-native'
import type { Tone } from '@/src/theme/palette'
import { Button, type ButtonProps } from './Button'
import { IconCircle, type IconName } from './Icon'
import { Text } from './Text'

export type EmptyStateProps = {
  icon: IconName
  title: string
  hint?: string
  tone?: Tone
  action?: ButtonProps
}

export function EmptyState({ icon, title, hint, tone, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-6 px-4 py-10">
      <IconCircle name={icon} tone={tone} size={128} />
      <View className="max-w-full gap-2">
        <Text variant="title" className="text-center text-xl">
          {title}
        </Text>
        {hint && (
          <Text tone="muted" className="text-center">
            {hint}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  )
}
