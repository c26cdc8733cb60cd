import type { PostImage } from '@wlj/contract/community'
import { Image } from 'expo-image'
import { useState } from 'react'
import { View } from 'react-native'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import { onSignOut } from '@/src/stores/login'

onSignOut(() => void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]))

/** A grid in the feed; `whole` shows each picture uncropped, one under another. */
export function PostImages({ images, whole }: { images: PostImage[]; whole?: boolean }) {
  if (images.length === 0) return null
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {images.map((image, index) => {
        const wide = whole || (index === 0 && images.length % 2 === 1)
        return (
          <View
            key={image.key}
            className={classes(
              'grow overflow-hidden rounded-row bg-field',
              wide ? 'basis-full' : 'basis-2/5',
            )}
          >
            <Picture
              image={image}
              label={t('community.photos.one', { number: index + 1 })}
              ratio={wide ? 4 / 3 : 1}
              whole={whole}
            />
          </View>
        )
      })}
    </View>
  )
}

type PictureProps = { image: PostImage; label: string; ratio: number; whole?: boolean }

function Picture({ image, label, ratio, whole }: PictureProps) {
  // Each fetch of the feed brings a new URL. Once one has loaded she keeps it, and does not download the picture again.
  const [loaded, setLoaded] = useState<{ url: string; ratio: number }>()
  const url = loaded?.url ?? image.url
  return (
    <Image
      source={{ uri: url, cacheKey: image.key }}
      accessibilityLabel={label}
      contentFit={whole ? 'contain' : 'cover'}
      onLoad={({ source }) =>
        setLoaded((first) => first ?? { url, ratio: Math.max(source.width / source.height, 0.5) })
      }
      style={{ width: '100%', aspectRatio: (whole && loaded?.ratio) || ratio }}
    />
  )
}
