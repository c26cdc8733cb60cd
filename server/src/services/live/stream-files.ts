import { playlistName } from '@wlj/contract/live'
import { text } from 'node:stream/consumers'
import type { Context } from '../../core/context'
import { found } from '../../core/errors'
import { playablePart } from './playlist'

const keptSegments = 60

export const streams = 'streams'
export const streamKey = (sessionId: string, name: string) => `${streams}/${sessionId}/${name}`

/** Newest first. */
export const segmentsOf = async ({ files }: Context, sessionId: string) =>
  (await files.list(`${streams}/${sessionId}`)).filter((name) => name !== playlistName)

export async function dropOldSegments(ctx: Context, sessionId: string) {
  const old = (await segmentsOf(ctx, sessionId)).slice(keptSegments)
  await Promise.all(old.map((name) => ctx.files.remove(streamKey(sessionId, name))))
}

export async function readPlaylist({ files }: Context, sessionId: string) {
  const open = (name: string) => files.open(streamKey(sessionId, name))
  const playlist = found(await open(playlistName), 'stream')
  return found(await playablePart(await text(playlist.read()), open), 'stream')
}
