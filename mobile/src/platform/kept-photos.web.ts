import { createStore, del, get, keys, set } from 'idb-keyval'
import type { keptPhotos as onPhone } from './kept-photos'

const store = createStore('draft-photos', 'photos')
const addresses = new Map<string, string>()

async function read(name: string) {
  const photo = await get<Blob>(name, store)
  if (!photo) throw new Error('The browser no longer has this photo')
  return photo
}

export const keptPhotos: typeof onPhone = {
  add: async (name, uri) => set(name, await (await fetch(uri)).blob(), store),
  names: () => keys<string>(store),
  async uri(name) {
    const address = addresses.get(name) ?? URL.createObjectURL(await read(name))
    addresses.set(name, address)
    return address
  },
  bytes: async (name) => (await read(name)).arrayBuffer(),
  remove(name) {
    URL.revokeObjectURL(addresses.get(name) ?? '')
    addresses.delete(name)
    return del(name, store)
  },
}
