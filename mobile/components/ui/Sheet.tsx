import type { ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import { IconButton } from './Button'
import { Text } from './Text'

type Props = {
  title: string
  onClose: () => void
  /** Fill the screen's height, for a list. */
  tall?: boolean
  children: ReactNode
}

/** A panel over the foot of the screen, for a menu or a question. Render it only while it is open. */
export function Sheet({ title, onClose, tall, children }: Props) {
  const insets = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 items-center justify-end bg-black/60" style={{ paddingTop: insets.top + 24 }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <View
            className={classes(
              'w-full max-w-[600px] shrink gap-4 rounded-t-card bg-card px-5 pt-5',
              tall && 'flex-1',
            )}
            style={{ paddingBottom: insets.bottom + (tall ? 0 : 20) }}
          >
            <View className="flex-row items-center gap-3">
              <Text variant="title" className="flex-1 text-xl">
                {title}
              </Text>
              <IconButton icon="x" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}
