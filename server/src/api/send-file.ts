import type { FastifyReply } from 'fastify'
import type { Context } from '../core/context'
import { found, Refusal } from '../core/errors'
import type { ByteRange } from '../services/files/file-store'

/** Players ask for one range at a time. HTTP lets a server answer anything else with the whole file. */
function requestedRange(header: string | undefined, size: number): ByteRange | undefined {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? []
  if (first) return { start: Number(first), end: Math.min(Number(last || Infinity), size - 1) }
  return last ? { start: Math.max(size - Number(last), 0), end: size - 1 } : undefined
}

/** Streams what is stored under `key`, or the part of it that the request names. */
export async function sendFile(reply: FastifyReply, { files }: Context, key: string, contentType: string) {
  const { size, read } = found(await files.open(key), 'file')
  const range = requestedRange(reply.request.headers.range, size)
  if (range && range.start > range.end) {
    reply.header('content-range', `bytes */${size}`)
    throw new Refusal('range_invalid', `range: The file has ${size} bytes`, { field: 'range' })
  }
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`)
  return reply
    .type(contentType)
    .header('accept-ranges', 'bytes')
    .header('content-length', range ? range.end - range.start + 1 : size)
    .header('content-security-policy', 'sandbox')
    .send(read(range))
}
