import { imageLimits } from '@wlj/contract/community'
import { randomUUID } from 'expo-crypto'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker'
import { keptPhotos } from './kept-photos'

export type PhotoProblem = 'denied' | 'tooMany' | 'unreadable'

/** A JPEG of at most 1,600 pixels a side, which is far under the upload limit whatever it shows. */
async function shrink(uri: string) {
  const editor = ImageManipulator.manipulate(uri)
  // Measured once decoded: the picker may report no size, or the size before the camera's rotation.
  const original = await editor.renderAsync()
  const { width, height } = original
  const { side } = imageLimits
  const fitted =
    Math.max(width, height) > side
      ? await editor.resize(width > height ? { width: side } : { height: side }).renderAsync()
      : original
  const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })
  for (const held of new Set([original, fitted, editor])) held.release()
  return saved.uri
}

/** Asks for photo access, lets her choose up to `most`, and keeps a small copy of each. */
export async function pickPhotos(most: number): Promise<{ names: string[]; problem?: PhotoProblem }> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return { names: [], problem: 'denied' }
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: most,
  })

  // A browser's picker ignores the limit.
  let problem: PhotoProblem | undefined = assets && assets.length > most ? 'tooMany' : undefined
  const names: string[] = []
  // One at a time, since a decoded photo takes much of a cheap phone's memory.
  for (const { uri } of assets?.slice(0, most) ?? []) {
    const name = `${randomUUID()}.jpg`
    try {
      await keptPhotos.add(name, await shrink(uri))
      names.push(name)
    } catch {
      problem = 'unreadable'
    }
  }
  return { names, problem }
}
