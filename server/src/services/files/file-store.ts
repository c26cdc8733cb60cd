import type { Readable } from 'node:stream'

export type Bytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number
  end: number
}

/** Bytes by key. A key is one name, or several joined by slashes. */
export interface FileStore {
  /** Returns the size. Readers see the whole new file or none of it, and a failure leaves nothing. */
  save(key: string, bytes: Bytes): Promise<number>
  open(key: string): Promise<{ size: number; read(range?: ByteRange): Readable } | undefined>
  /** The names directly under `key/`, newest first. */
  list(key: string): Promise<string[]>
  /** Also removes every key under `key/`. A missing key is no error. */
  remove(key: string): Promise<void>
  /** Clears what a killed process was still writing. */
  removeUnfinished(before: Date): Promise<void>
}
