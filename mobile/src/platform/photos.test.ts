import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker'
import { keptPhotos } from './kept-photos'
import { pickPhotos } from './photos'

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))
jest.mock('./kept-photos', () => ({ keptPhotos: { add: jest.fn() } }))

/** Here a picture's address is its size, such as `4000x3000`. */
function editorOf(uri: string) {
  let [width = NaN, height = NaN] = uri.split('x').map(Number)
  const editor = {
    resize(to: { width?: number; height?: number }) {
      const scale = to.width ? to.width / width : Number(to.height) / height
      ;[width, height] = [width * scale, height * scale]
      return editor
    },
    async renderAsync() {
      if (Number.isNaN(width)) throw new Error('Not an image')
      const saved = { uri: `${width}x${height}` }
      return { width, height, saveAsync: async () => saved, release() {} }
    },
    release() {},
  }
  return editor
}

function sheChooses(uris: string[] | null, granted = true) {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted } as never)
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: uris && uris.map((uri) => ({ uri })) } as never)
  jest.mocked(ImageManipulator.manipulate).mockImplementation(editorOf as never)
}

const kept = () => jest.mocked(keptPhotos.add).mock.calls.map(([, uri]) => uri)

test('without photo access the picker stays shut, and she is told why', async () => {
  sheChooses(['800x600'], false)
  expect(await pickPhotos(4)).toEqual({ names: [], problem: 'denied' })
  expect(launchImageLibraryAsync).not.toHaveBeenCalled()
})

test('the longer side is cut to 1,600 pixels, and a small photo is not enlarged', async () => {
  sheChooses(['4000x3000', '3000x4000', '800x600'])
  expect((await pickPhotos(4)).problem).toBeUndefined()
  expect(kept()).toEqual(['1600x1200', '1200x1600', '800x600'])
})

test('a file that is no photo costs her only that one', async () => {
  sheChooses(['notes', '800x600'])
  expect(await pickPhotos(4)).toEqual({ names: [expect.any(String)], problem: 'unreadable' })
})

test('backing out is no problem', async () => {
  sheChooses(null)
  expect(await pickPhotos(4)).toEqual({ names: [] })
})
