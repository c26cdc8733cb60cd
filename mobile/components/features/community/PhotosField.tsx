import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query'
import { communityLimits } from '@wlj/contract/community'
import { Image } from 'expo-image'
import { ActivityIndicator, Linking, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Field } from '@/components/ui/form/Field'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { removePhotos } from '@/src/drafts/store'
import { t } from '@/src/i18n'
import { keptPhotos } from '@/src/platform/kept-photos'
import { pickPhotos } from '@/src/platform/photos'
import { usePalette } from '@/src/theme/palette'

export function KeptPhoto({ name, size, label }: { name: string; size: number; label: string }) {
  const { data: uri } = useQuery({
    queryKey: ['kept-photo', name],
    queryFn: () => keptPhotos.uri(name),
    gcTime: 0,
    meta: { quiet: true },
  })
  return (
    <View className="overflow-hidden rounded-row bg-field">
      <Image
        source={uri}
        accessibilityLabel={label}
        cachePolicy="none"
        style={{ width: size, height: size }}
      />
    </View>
  )
}

const most = communityLimits.images
const mutationKey = ['pick-photos']

/** Shrinking photos takes a cheap phone some seconds, and a post sent meanwhile would go without them. */
export const useAddingPhotos = () => useIsMutating({ mutationKey }) > 0

export function PhotosField({
  photos,
  onChange,
}: {
  photos: string[]
  onChange: (photos: string[]) => void
}) {
  const palette = usePalette()
  const pick = useMutation({
    mutationKey,
    mutationFn: () => pickPhotos(most - photos.length),
    onSuccess: ({ names }) => onChange([...photos, ...names]),
    meta: { quiet: true },
  })
  const problem = pick.isError ? 'unreadable' : pick.data?.problem

  function remove(name: string) {
    pick.reset()
    onChange(photos.filter((other) => other !== name))
    void removePhotos([name])
  }

  return (
    <Field
      label={t('community.photos.label')}
      hint={t('community.photos.hint')}
      error={problem && t(`community.photos.${problem}`, { most })}
      used={photos.length}
      most={most}
    >
      <View className="flex-row flex-wrap gap-2">
        {photos.map((name, index) => {
          const label = t('community.photos.one', { number: index + 1 })
          return (
            <View key={name}>
              <KeptPhoto name={name} size={80} label={label} />
              <View className="absolute right-0 top-0">
                <Touchable
                  label={t('common.remove', { name: label })}
                  disabled={pick.isPending}
                  onPress={() => remove(name)}
                  className="h-11 w-11 items-end p-1.5"
                >
                  <View className="rounded-full bg-black/60 p-1">
                    <Icon name="x" size={16} tone="white" />
                  </View>
                </Touchable>
              </View>
            </View>
          )
        })}
        {photos.length < most && (
          <Touchable
            label={t('community.photos.add')}
            disabled={pick.isPending}
            onPress={() => pick.mutate()}
            className="min-h-20 min-w-20 items-center justify-center gap-1.5 rounded-row bg-accent-tint p-2"
          >
            {pick.isPending ? (
              <ActivityIndicator color={palette.accent} />
            ) : (
              <Icon name="image" size={24} tone="accent" />
            )}
            <Text variant="caption" tone="accent">
              {t('community.photos.add')}
            </Text>
          </Touchable>
        )}
      </View>
      {problem === 'denied' && (
        <Button
          small
          variant="tinted"
          label={t('community.photos.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Field>
  )
}
