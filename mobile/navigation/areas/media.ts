import type { MediaItem } from '@wlj/contract/media'
import { MediaItemScreen } from '@/components/features/media/MediaItemScreen'
import type { Screens } from '../screens'

export type MediaParams = {
  MediaItem: Pick<MediaItem, 'id' | 'kind'>
}

export const mediaScreens: Screens<MediaParams> = {
  MediaItem: MediaItemScreen,
}
