import { Directory, File, Paths } from 'expo-file-system'

/** Not the cache, which the system empties when space runs low. Drafts hold names, since iOS moves this folder. */
const folder = () => new Directory(Paths.document, 'draft-photos')

/** The photos of drafts, by name. */
export const keptPhotos = {
  async add(name: string, uri: string) {
    folder().create({ idempotent: true })
    await new File(uri).move(new File(folder(), name))
  },
  names: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
  uri: async (name: string) => new File(folder(), name).uri,
  bytes: (name: string) => new File(folder(), name).arrayBuffer(),
  remove: async (name: string) => new File(folder(), name).delete(),
}
