import { playlistName, segmentName } from '@wlj/contract/live'
import { invalidField } from '../../core/errors'

/** None of these can name an address, so a playlist cannot send members' phones to another host. */
const plainTag =
  /^#(EXTM3U|EXTINF|EXT-X-(VERSION|TARGETDURATION|MEDIA-SEQUENCE|DISCONTINUITY|DISCONTINUITY-SEQUENCE|INDEPENDENT-SEGMENTS|PROGRAM-DATE-TIME|PLAYLIST-TYPE|ALLOW-CACHE|ENDLIST))(:[ -~]*)?$/

export function checkPlaylist(playlist: string) {
  const lines = playlist.split(/\r?\n/).filter(Boolean)
  if (lines[0] !== '#EXTM3U') throw invalidField(playlistName, 'A playlist starts with #EXTM3U')
  const odd = lines.find((line) => !plainTag.test(line) && !segmentName.test(line))
  if (odd) {
    throw invalidField(
      playlistName,
      `List only unencrypted .ts segments, by bare name, not "${odd.slice(0, 80)}"`,
    )
  }
  return lines.join('\n')
}

/**
 * Stops at the last segment that has arrived, since an encoder lists one while it is still uploading.
 * That also drops an end marker: the host ends a session, and her encoder may only be restarting.
 */
export async function playablePart(playlist: string, hasArrived: (name: string) => Promise<unknown>) {
  const lines = playlist.split('\n')
  for (const name of lines
    .filter((line) => segmentName.test(line))
    .slice(-3)
    .reverse()) {
    if (await hasArrived(name)) return `${lines.slice(0, lines.lastIndexOf(name) + 1).join('\n')}\n`
  }
}
