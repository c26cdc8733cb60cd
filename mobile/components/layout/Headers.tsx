import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/Button'
import { Gradient } from '@/components/ui/Gradient'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { roomIcons, type Room } from './routes'

function BackButton() {
  const navigation = useNavigation()
  return <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
}

/** The bar of a screen that was opened from another. Children are actions at its right. */
export function BackHeader({ title, children }: { title?: string; children?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-3 px-5 py-2">
      <BackButton />
      <View className="flex-1">
        {title && (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}

type TitleProps = { eyebrow: string; title: string; icon: IconName; back?: boolean; staff?: boolean }

export function TitleHeader({ eyebrow, title, icon, back, staff }: TitleProps) {
  return (
    <View className="flex-row items-center gap-3 pt-3">
      {back && <BackButton />}
      <View className="flex-1">
        <Text variant="label" tone={staff ? 'staff' : 'accent'}>
          {eyebrow}
        </Text>
        <Text variant="title">{title}</Text>
      </View>
      <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-field">
        {staff ? <View className="absolute inset-0 bg-staff" /> : <Gradient />}
        <View>
          <Icon name={icon} size={26} tone="onAccent" />
        </View>
      </View>
    </View>
  )
}

export function RoomHeader({ room, back }: { room: Room; back?: boolean }) {
  return (
    <TitleHeader
      eyebrow={t(`${room}.eyebrow`)}
      title={t(`common.rooms.${room}`)}
      icon={roomIcons[room]}
      back={back}
    />
  )
}
