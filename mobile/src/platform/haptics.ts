import * as Haptics from 'expo-haptics'

// Many cheap phones have no motor, and a tap must work without one.
const ignore = () => undefined

export const haptics = {
  tap: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
}
