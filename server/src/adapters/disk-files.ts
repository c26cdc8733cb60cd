import { FileKey } from '@wlj/contract/files'
import { randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { invalidField } from '../core/errors'
import type { FileStore } from '../services/files/file-store'

function ifMissing(error: NodeJS.ErrnoException) {
  if (error.code !== 'ENOENT') throw error
  return undefined
}

/** Keeps files in `dataDir`/media. Several servers may share the folder. */
export function createDiskFiles(dataDir: string): FileStore {
  const root = path.join(dataDir, 'media')
  // No key can name it, since none starts with a dot.
  const incoming = path.join(root, '.incoming')

  function pathOf(key: string) {
    const names = key.split('/')
    if (!names.every((name) => FileKey.safeParse(name).success)) throw invalidField('key', 'Not a file key')
    return path.join(root, ...names)
  }

  return {
    async save(key, bytes) {
      const target = pathOf(key)
      const unfinished = path.join(incoming, randomUUID())
      await mkdir(incoming, { recursive: true })
      const file = await open(unfinished, 'wx')
      try {
        await writeFile(file, bytes)
        await file.sync()
        const { size } = await file.stat()
        await mkdir(path.dirname(target), { recursive: true })
        await rename(unfinished, target)
        return size
      } finally {
        await rm(unfinished, { force: true })
        await file.close()
      }
    },

    async open(key) {
      const file = pathOf(key)
      const facts = await stat(file).catch(ifMissing)
      return facts?.isFile()
        ? { size: facts.size, read: (range) => createReadStream(file, range) }
        : undefined
    },

    async list(key) {
      const folder = pathOf(key)
      const dated = async (name: string) => ({
        name,
        at: (await stat(path.join(folder, name)).catch(ifMissing))?.mtimeMs ?? 0,
      })
      const names = (await readdir(folder).catch(ifMissing)) ?? []
      return (await Promise.all(names.map(dated))).sort((a, b) => b.at - a.at).map(({ name }) => name)
    },

    remove: async (key) => rm(pathOf(key), { recursive: true, force: true }),

    async removeUnfinished(before) {
      for (const name of (await readdir(incoming).catch(ifMissing)) ?? []) {
        const file = path.join(incoming, name)
        const facts = await stat(file).catch(ifMissing)
        if (facts && facts.mtime < before) await rm(file, { force: true })
      }
    },
  }
}
