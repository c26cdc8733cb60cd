import { View } from 'react-native'

export function ProgressBar({ percent, label }: { percent: number; label: string }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full bg-accent-from" style={{ width: `${percent}%` }} />
    </View>
  )
}
